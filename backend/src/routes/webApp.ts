import precompressed from 'express-static-gzip'
import { basename } from 'node:path'
import { inBackend } from '../config/paths'

// Pages may load from this server only. Photos need data: and blob:, and React Native writes its styles inline.
const contentPolicy = (bankPages: string) =>
  [
    "default-src 'self'",
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    "connect-src 'self' data: blob:",
    "font-src 'self' data:",
    `frame-src 'self' ${bankPages}`,
    "object-src 'none'",
    "base-uri 'self'",
    "form-action 'self'",
    "frame-ancestors 'self'",
  ].join('; ')

const HASH_IN_NAME = /[.-][0-9a-f]{32}[.@]/

/** Serves a folder of `dist`. `bankPages` says from where a bank's 3-D Secure page may load, as a policy's source. */
export const serveBuild = (name: string, bankPages: string) =>
  precompressed(inBackend(`dist/${name}`), {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      cacheControl: false,
      setHeaders(response, path) {
        response.setHeader('Content-Security-Policy', contentPolicy(bankPages))
        response.setHeader(
          'Cache-Control',
          HASH_IN_NAME.test(basename(path)) ? 'public, max-age=31536000, immutable' : 'no-cache',
        )
      },
    },
  })

/** Each bank has its page at an address of its own. */
export const webApp = () => serveBuild('web', 'https:')
