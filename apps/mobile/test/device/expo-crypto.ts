import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const getRandomBytesAsync = async (count) => new Uint8Array(randomBytes(count));

export const CryptoDigestAlgorithm = { SHA256: 'sha256' };
export const digestStringAsync = async (algorithm, text) => createHash(algorithm).update(text).digest('hex');

/** As on a phone, text is read as base64. */
const bytesOf = (input) => (typeof input === 'string' ? Buffer.from(input, 'base64') : Buffer.from(input));

const keyOf = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });

export const AESEncryptionKey = {
  generate: async () => keyOf(randomBytes(32)),
  import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
};

export const AESSealedData = {
  fromCombined(bytes) {
    if (typeof bytes === 'string') throw new Error('Android takes only bytes here');
    return {
      combined: async (encoding) =>
        encoding === 'base64' ? Buffer.from(bytes).toString('base64') : new Uint8Array(bytes),
    };
  },
};

export async function aesEncryptAsync(plain, key) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, nonce);
  return AESSealedData.fromCombined(
    Buffer.concat([nonce, cipher.update(bytesOf(plain)), cipher.final(), cipher.getAuthTag()]),
  );
}

export async function aesDecryptAsync(sealed, key, { output } = {}) {
  const bytes = await sealed.combined();
  const decipher = createDecipheriv('aes-256-gcm', key.bytes, bytes.subarray(0, 12)).setAuthTag(
    bytes.subarray(-16),
  );
  const plain = Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]);
  return output === 'base64' ? plain.toString('base64') : new Uint8Array(plain);
}
