import fs from 'node:fs';

/**
 * Destroys, on disposal, the file streams that this thread has opened since the call. Transformers.js 4.4 streams
 * each cached file into a queue that nothing reads, so memory would grow by twice the size of the model.
 */
export function trackReadStreams(): Disposable {
  const { createReadStream } = fs;
  const resources = new DisposableStack();
  fs.createReadStream = (...parameters) =>
    resources.adopt(createReadStream(...parameters), (stream) => stream.destroy());
  resources.defer(() => (fs.createReadStream = createReadStream));
  return resources;
}
