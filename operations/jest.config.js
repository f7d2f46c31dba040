import { onNode } from '../jest.config.js'

export default { ...onNode('operations', '.'), testTimeout: 120_000 }
