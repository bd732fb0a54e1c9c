/** Plain text, rendered both by the app and by the server's public pages. */
export interface Policy {
  title: string;
  /** YYYY-MM-DD. */
  updatedOn: string;
  sections: readonly { heading: string; paragraphs: readonly string[] }[];
}
