import { ApiError } from '../../app/api/ApiError'

/** The /media routes behind ApiClient's `sendRequest`. `getCopies` returns the signed-in account's bytes by id. */
export function createFakeMediaServer(getAccountId) {
  const copiesByAccountId = {}
  const getCopies = () => (copiesByAccountId[getAccountId()] ??= new Map())

  async function storeUpload(form) {
    const id = form.get('id')
    if (!getCopies().has(id)) getCopies().set(id, new Uint8Array(await form.get('photo').arrayBuffer()))
    return { id }
  }

  async function sendRequest({ method, url, data }) {
    const copies = getCopies()
    if (url === '/media') return method === 'POST' ? storeUpload(data) : { ids: [...copies.keys()] }

    const id = url.split('/').at(-1)
    const bytes = copies.get(id)
    if (!bytes) throw new ApiError('not_found', { status: 404 })
    if (method === 'GET') return bytes.buffer
    copies.delete(id)
    if (method === 'PATCH') copies.set(data.id, bytes)
  }

  return { getCopies, sendRequest }
}
