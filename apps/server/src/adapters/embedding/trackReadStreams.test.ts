import fs from 'node:fs';
import { expect, it } from 'vitest';
import { trackReadStreams } from './trackReadStreams.ts';

it('destroys the tracked streams and restores fs.createReadStream on disposal', () => {
  const { createReadStream } = fs;
  const tracker = trackReadStreams();
  const stream = fs.createReadStream(import.meta.filename);
  expect(stream.destroyed).toBe(false);
  tracker[Symbol.dispose]();
  expect(stream.destroyed).toBe(true);
  expect(fs.createReadStream).toBe(createReadStream);
});
