import { randomBytes, scrypt, timingSafeEqual, type ScryptOptions } from 'node:crypto';
import { promisify } from 'node:util';

/** Names `SCRYPT_OPTIONS` in a stored hash. */
const HASH_FORMAT = 'scrypt-1';
/** One of the OWASP parameter sets. It uses 16 MiB. */
const SCRYPT_OPTIONS = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;

const deriveKey = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);

/** Operators never choose a password, so none is guessable or reused. */
export function generatePassword(): string {
  return randomBytes(16).toString('hex');
}

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString('hex');
  const key = await deriveKey(password, salt, KEY_BYTES, SCRYPT_OPTIONS);
  return [HASH_FORMAT, salt, key.toString('hex')].join(':');
}

/** Takes the same time without a `passwordHash`, so the response does not reveal whether an account exists. */
export async function verifyPassword(password: string, passwordHash = ''): Promise<boolean> {
  const [format, salt = '', expectedKey = ''] = passwordHash.split(':');
  const key = await deriveKey(password, salt, KEY_BYTES, SCRYPT_OPTIONS);
  return format === HASH_FORMAT && timingSafeEqual(key, Buffer.from(expectedKey, 'hex'));
}
