import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto'

/** Names its parts without giving them away to anyone who lacks the secret. */
export const keyedDigest = (secret: string, ...parts: string[]) =>
  createHmac('sha256', secret).update(JSON.stringify(parts)).digest('hex')

const FORMAT = 1
const CIPHER = 'aes-256-gcm'
const NONCE_BYTES = 12
const TAG_BYTES = 16

/** A format byte, the nonce, the encrypted bytes and the tag. It opens only under the same `label`. */
export const seal = (key: Buffer, label: string, plain: Buffer) => {
  const nonce = randomBytes(NONCE_BYTES)
  const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(label))
  return Buffer.concat([Buffer.of(FORMAT), nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()])
}

export const unseal = (key: Buffer, label: string, sealed: Buffer) => {
  if (sealed[0] !== FORMAT) {
    throw new Error(`${label} is not encrypted in a format that this version knows`)
  }
  try {
    const decipher = createDecipheriv(CIPHER, key, sealed.subarray(1, 1 + NONCE_BYTES), { authTagLength: TAG_BYTES })
      .setAAD(Buffer.from(label))
      .setAuthTag(sealed.subarray(-TAG_BYTES))
    return Buffer.concat([decipher.update(sealed.subarray(1 + NONCE_BYTES, -TAG_BYTES)), decipher.final()])
  } catch {
    throw new Error(`${label} is damaged, or was encrypted with another key`)
  }
}
