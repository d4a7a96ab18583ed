import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base32crockford } from '@scure/base';

export const SECRET_BYTE_COUNT = 16;
const CHECKSUM_BYTE_COUNT = 4;
const CODE_LENGTH = 32;

type ParsedRecoveryCode =
  | { isValid: true; secret: Uint8Array }
  | { isValid: false; userMessage: string };

function computeChecksum(secret: Uint8Array): Uint8Array {
  return sha256(secret).subarray(0, CHECKSUM_BYTE_COUNT);
}

/** Encodes `secret` and its checksum as eight dash-separated groups of Crockford base32. */
export function formatRecoveryCode(secret: Uint8Array): string {
  return base32crockford
    .encode(concatBytes(secret, computeChecksum(secret)))
    .replace(/.{4}(?!$)/g, '$&-');
}

/**
 * Ignores letter case, everything but letters and digits, and a label that ends
 * in a colon, as the shared text has. Reads O as 0, and I and L as 1.
 */
export function parseRecoveryCode(input: string): ParsedRecoveryCode {
  // NFKD maps full-width characters to ASCII, and splits off accents.
  const characters = input
    .slice(input.lastIndexOf(':') + 1)
    .normalize('NFKD')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toUpperCase();

  const invalidCharacter = /[^0-9A-TV-Z]/u.exec(characters)?.[0];
  if (invalidCharacter !== undefined) {
    return {
      isValid: false,
      userMessage: `A recovery code never contains “${invalidCharacter}”.`,
    };
  }
  if (characters.length !== CODE_LENGTH) {
    return {
      isValid: false,
      userMessage: `A recovery code has ${CODE_LENGTH} characters. You entered ${characters.length}.`,
    };
  }

  const bytes = base32crockford.decode(characters);
  const secret = bytes.slice(0, SECRET_BYTE_COUNT);
  return equalBytes(bytes.subarray(SECRET_BYTE_COUNT), computeChecksum(secret))
    ? { isValid: true, secret }
    : {
        isValid: false,
        userMessage: 'That code has a typo. Check each character.',
      };
}
