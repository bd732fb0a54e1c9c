/** Access to the files that the microphone and the camera leave in the app's cache. */
export interface TemporaryFiles {
  /** The result can be appended to `FormData` until the file is deleted. */
  readFile(uri: string): Promise<Blob>;
  deleteFile(uri: string): void;
}
