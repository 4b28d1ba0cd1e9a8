import {CryptoDigestAlgorithm, digest, randomUUID} from 'expo-crypto';

export const crypto = {
  createUuid: randomUUID,

  async computeSha256(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes);
    return Array.from(new Uint8Array(hash), byte =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  },
};
