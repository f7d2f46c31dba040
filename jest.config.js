import { fileURLToPath } from 'node:url'

export const onNode = (displayName, rootDir, more) => ({
  displayName,
  rootDir,
  testMatch: ['**/__tests__/**/*.test.ts'],
  testEnvironment: fileURLToPath(new URL('scripts/jestEnvironment.js', import.meta.url)),
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  ...more,
})

export default {
  testTimeout: 120_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    onNode('packages', 'packages'),
    onNode('backend', 'backend', { globalSetup: '<rootDir>/__tests__/support/globalSetup.js' }),
  ],
}
