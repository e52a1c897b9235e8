import { once } from 'node:events'
import { createServer } from 'node:http'

import axios from 'axios'

import { downloadImage } from './downloadImage'

let server, imageUrl, sendResponse

beforeAll(async () => {
  server = createServer((request, response) => sendResponse(response)).listen(0, '127.0.0.1')
  await once(server, 'listening')
  imageUrl = `http://127.0.0.1:${server.address().port}/dish.jpg`
})

afterAll(() => server.close().closeAllConnections())

test('resolves to the bytes of the image', async () => {
  sendResponse = response => response.end(Uint8Array.of(1, 2))

  expect(await downloadImage(imageUrl)).toEqual(Uint8Array.of(1, 2))
})

test.each([403, 404])('resolves to null for status %i', async status => {
  sendResponse = response => response.writeHead(status).end()

  expect(await downloadImage(imageUrl)).toBeNull()
})

test.each([429, 503])('rejects for status %i, which is worth a retry', async status => {
  sendResponse = response => response.writeHead(status).end()

  await expect(downloadImage(imageUrl)).rejects.toMatchObject({ name: 'ApiError', status })
})

test('resolves to null for an oversized image without waiting for its end', async () => {
  sendResponse = response => response.writeHead(200, { 'Content-Length': 16 * 1024 * 1024 }).write('x')

  expect(await downloadImage(imageUrl)).toBeNull()
})

test('requests an http:// image over HTTPS', async () => {
  const get = jest.spyOn(axios, 'get').mockResolvedValueOnce({ data: new ArrayBuffer(1) })

  await downloadImage('http://example.com/dish.jpg')

  expect(get.mock.lastCall[0]).toBe('https://example.com/dish.jpg')
})

test('resolves to null for an http:// image whose connection fails, so that it is not retried', async () => {
  sendResponse = response => response.destroy()

  expect(await downloadImage(imageUrl)).toBeNull()
})
