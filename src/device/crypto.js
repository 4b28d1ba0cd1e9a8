import {CryptoDigestAlgorithm, digest, randomUUID} from 'expo-crypto';
import {formatHex} from '../utils/bytes';

export const crypto = {
  createUuid: randomUUID,

  async computeSha256(bytes) {
    return formatHex(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  },
};
