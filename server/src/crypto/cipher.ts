import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

/** `context` is authenticated, so a ciphertext copied to another row fails to decrypt. */
export type Cipher = {
  encrypt(plaintext: string, context: string): string;
  decrypt(ciphertext: string, context: string): string;
};

/** Ciphertexts are base64 of nonce, encrypted text and authentication tag, in that order. */
export function createCipher(hexKey: string): Cipher {
  const key = Buffer.from(hexKey, 'hex');
  return {
    encrypt(plaintext, context) {
      const nonce = randomBytes(NONCE_LENGTH);
      const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(Buffer.from(context));
      const encrypted = Buffer.concat([cipher.update(plaintext, 'utf8'), cipher.final()]);
      return Buffer.concat([nonce, encrypted, cipher.getAuthTag()]).toString('base64');
    },
    decrypt(ciphertext, context) {
      const bytes = Buffer.from(ciphertext, 'base64');
      const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, NONCE_LENGTH))
        .setAAD(Buffer.from(context))
        .setAuthTag(bytes.subarray(-TAG_LENGTH));
      return Buffer.concat([
        decipher.update(bytes.subarray(NONCE_LENGTH, -TAG_LENGTH)),
        decipher.final(),
      ]).toString();
    },
  };
}
