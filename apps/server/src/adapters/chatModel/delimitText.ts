/** Wraps untrusted text in a tag of a prompt. The text cannot close the tag or form a model's control token. */
export function delimitText(tagName: string, text: string): string {
  return `<${tagName}>\n${text.replaceAll('<', '‹').replaceAll('>', '›')}\n</${tagName}>`;
}
