import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import type { CryptoModule } from '../../../src/types/platformModules';
import { decodeBase64 } from './base64';

export const crypto: CryptoModule = {
  // Web Crypto has no incremental digest.
  createHash() {
    const hash = sha256.create();
    return {
      update: base64Text => hash.update(decodeBase64(base64Text)),
      digest: () => bytesToHex(hash.digest()),
    };
  },

  randomUUID: () => window.crypto.randomUUID(),
};
