import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import stringify from 'fast-json-stable-stringify';
import { pickFields } from './collections';

const HASHED_FIELDS = [
  'clientSnapshot',
  'contentSnapshot',
  'remark',
  'signedAt',
  'signerName',
  'svgPath',
];

/** Returns the first 16 hexadecimal digits, in upper case, of the signature's SHA-256. */
export function calculateSignatureChecksum(signature) {
  const canonicalJson = stringify(pickFields(signature, HASHED_FIELDS));
  return bytesToHex(sha256(utf8ToBytes(canonicalJson)))
    .slice(0, 16)
    .toUpperCase();
}

/** Gives "Prüfcode 7F3A-91C2-0B6E-D418". */
export function formatSignatureChecksum(signatureChecksum) {
  return `Prüfcode ${signatureChecksum.match(/.{4}/g).join('-')}`;
}

/** Returns the 8 to 16 leading checksum digits that `searchQuery` holds, or null. */
export function parseChecksumPrefix(searchQuery) {
  const digits = searchQuery
    .toUpperCase()
    .replace(/PR(Ü|UE)FCODE:?|[\s\u2010-\u2015-]/g, '')
    .replace(/O/g, '0');
  return /^[0-9A-F]{8,16}$/.test(digits) ? digits : null;
}
