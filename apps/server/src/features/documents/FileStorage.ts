import { createCipheriv, createDecipheriv, hkdfSync, randomBytes, randomUUID } from 'node:crypto';
import type { Queryable, Row } from '../../database/database.ts';

// Stored format: version (1 byte), IV, authentication tag, AES-256-GCM ciphertext.
const FORMAT_VERSION = 1;
const CIPHER = 'aes-256-gcm';
const IV_END = 13;
const TAG_END = 29;

type FileIdentity = Pick<Row<'StoredFile'>, 'documentId' | 'key'>;

/** Binds a ciphertext to its row, so that it does not decrypt under another user's document. */
function getAssociatedData({ documentId, key }: FileIdentity): Buffer {
  return Buffer.from(`${FORMAT_VERSION}:${documentId}:${key}`);
}

/** Encrypted files in PostgreSQL. A file is deleted in the same transaction as its document. */
export class FileStorage {
  readonly #encryptionKey: Buffer;

  constructor(secret: string) {
    this.#encryptionKey = Buffer.from(hkdfSync('sha256', secret, '', 'StoredFile', 32));
  }

  /** Returns the new file's key. */
  async writeFile(db: Queryable, documentId: string, content: Uint8Array, expiresAt: Date): Promise<string> {
    const identity = { documentId, key: randomUUID() };
    const iv = randomBytes(IV_END - 1);
    const cipher = createCipheriv(CIPHER, this.#encryptionKey, iv).setAAD(getAssociatedData(identity));
    const chunks = [cipher.update(content), cipher.final()];
    const ciphertext = Buffer.concat([Buffer.of(FORMAT_VERSION), iv, cipher.getAuthTag(), ...chunks]);
    await db.orm.public.StoredFile.select('key').create({ ...identity, ciphertext, expiresAt });
    return identity.key;
  }

  /** Returns undefined for a file that is deleted or expired. */
  async readFile(db: Queryable, identity: FileIdentity, now: Date): Promise<Buffer | undefined> {
    const file = await db.orm.public.StoredFile.where(identity).first();
    if (!file || file.expiresAt <= now) return undefined;
    const { ciphertext } = file;
    const decipher = createDecipheriv(CIPHER, this.#encryptionKey, ciphertext.subarray(1, IV_END))
      .setAAD(getAssociatedData(identity))
      .setAuthTag(ciphertext.subarray(IV_END, TAG_END));
    return Buffer.concat([decipher.update(ciphertext.subarray(TAG_END)), decipher.final()]);
  }
}
