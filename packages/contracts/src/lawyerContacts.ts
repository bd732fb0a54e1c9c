import { normalizePhone } from './phone.ts';

/** In display order. */
export const MESSENGERS = ['telegram', 'viber', 'whatsapp', 'phone'] as const;

export type Messenger = (typeof MESSENGERS)[number];

export interface ContactLink {
  messenger: Messenger;
  /** `@username` or an E.164 number. */
  address: string;
  url: string;
}

const PHONE_LINK_PATTERN =
  /^(?:(?:https?:\/\/)?(?:www\.)?(?:wa\.me\/|api\.whatsapp\.com\/send\/?\?phone=)|viber:\/\/\w+\/?\?number=)(?:\+|%2B)?(\d+)(?:[/?&].*)?$/i;
const TELEGRAM_LINK_PATTERN =
  /^(?:(?:https?:\/\/)?(?:www\.)?(?:t|telegram)\.me\/|tg:\/\/resolve\?domain=)([^/?&#]+)\/?(?:[?&#].*)?$|^(?:https?:\/\/)?(\w+)\.t\.me\/?$/i;

/** Returns the E.164 form of a number or of a `tel:`, Viber or WhatsApp link, or undefined. */
export function normalizePhoneContact(input: string): string | undefined {
  const text = input.trim().replace(/^tel:/i, '');
  const linkDigits = PHONE_LINK_PATTERN.exec(text)?.[1];
  return linkDigits ? (normalizePhone(`+${linkDigits}`) ?? normalizePhone(linkDigits)) : normalizePhone(text);
}

/** Returns the username without `@`, the E.164 number of an account without a username, or undefined. */
export function normalizeTelegramContact(input: string): string | undefined {
  const text = input.trim();
  const match = TELEGRAM_LINK_PATTERN.exec(text);
  const account = (match?.[1] ?? match?.[2] ?? text).replace(/^@/, '');
  return /^[a-z]\w{3,31}$/i.test(account) ? account : normalizePhone(account);
}

const URL_BUILDERS: Record<Messenger, (contact: string) => string> = {
  telegram: (contact) => `https://t.me/${contact}`,
  viber: (contact) => `viber://chat?number=${encodeURIComponent(contact)}`,
  whatsapp: (contact) => `https://wa.me/${contact.slice(1)}`,
  phone: (contact) => `tel:${contact}`,
};

/** One link per contact that `messengers` has. */
export function createContactLinks(messengers: Partial<Record<Messenger, string>>): ContactLink[] {
  return MESSENGERS.flatMap((messenger) => {
    const contact = messengers[messenger];
    if (!contact) return [];
    const address = contact.startsWith('+') ? contact : `@${contact}`;
    return { messenger, address, url: URL_BUILDERS[messenger](contact) };
  });
}
