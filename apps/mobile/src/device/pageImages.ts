/** The compressed photos of a document that is not analysed yet. They are temporary files. */
export interface PageImages {
  /** Resolves to the URI of a compressed JPEG copy without metadata. */
  saveImage(sourceUri: string): Promise<string>;
  listImageUris(): string[];
}
