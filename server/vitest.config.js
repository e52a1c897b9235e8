import { readFileSync } from 'node:fs'
import swc from 'unplugin-swc'
import { defineConfig } from 'vitest/config'

const { jsc } = JSON.parse(readFileSync(new URL('.swcrc', import.meta.url), 'utf8'))

export default defineConfig({
  plugins: [swc.vite({ jsc })],
  test: {
    include: ['{src,test}/**/*.test.js'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
})
