/** Groups the digits of a Ukrainian E.164 number as `+380 67 123 45 67`. Other numbers are unchanged. */
export function formatPhone(phone: string): string {
  return /^(\+380)(\d{2})(\d{3})(\d{2})(\d{2})$/.exec(phone)?.slice(1).join('\u00a0') ?? phone;
}
