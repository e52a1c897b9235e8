import { create as createAxios } from 'axios'

import { FAKE_SERVER_URL } from './addresses'

export const fakeServerClient = createAxios({ baseURL: FAKE_SERVER_URL })
