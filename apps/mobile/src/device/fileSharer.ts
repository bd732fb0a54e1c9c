export interface SharedFile {
  fileName: string;
  contentBase64: string;
  mediaType: string;
}

export interface FileSharer {
  /** Opens the system share sheet, from which the user sends, prints or saves the file. */
  shareFile(file: SharedFile): Promise<void>;
}
