/** `<actId>:<article>`, such as `8073-10:210-1`, `1306-2001-п:12.4` or `435-15:final/18`. */
export type ProvisionId = string;

export function createProvisionId(actId: string, article: string): ProvisionId {
  return `${actId}:${article}`;
}

export function parseProvisionId(provisionId: ProvisionId): { actId: string; article: string } {
  const [actId = '', article = ''] = provisionId.split(':');
  return { actId, article };
}
