import { fileURLToPath } from 'node:url'

// The bundle in dist/server sits as deep in the backend as this file does, so both find the same folders.
export const inBackend = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url))
