import {createHash, randomBytes, type BinaryToTextEncoding} from 'node:crypto';

export {randomUUID} from 'node:crypto';

export const {CryptoDigestAlgorithm, CryptoEncoding} =
  jest.requireActual('expo-crypto');

export function getRandomBytes(byteCount: number) {
  return Uint8Array.from(randomBytes(byteCount));
}

export async function digestStringAsync(
  algorithm: string,
  text: string,
  {encoding}: {encoding: BinaryToTextEncoding} = {encoding: 'hex'},
) {
  return createHash(algorithm).update(text).digest(encoding);
}
