import type { Category } from '@legal-rights/contracts/category';
import type { Messenger } from '@legal-rights/contracts/lawyerContacts';
import type { Language } from '@legal-rights/contracts/lawyers';
import { CATEGORY_CONTENT } from '../categories/index.ts';

export const SPECIALISATION_NAMES: Record<Category, string> = {
  tcc: CATEGORY_CONTENT.tcc.title,
  traffic: CATEGORY_CONTENT.traffic.title,
  family_social: CATEGORY_CONTENT.family_social.title,
  // The category's title, "other questions", does not describe a practice.
  general: 'Загальна практика',
};

export const LANGUAGE_NAMES: Record<Language, string> = {
  uk: 'Українська',
  en: 'Англійська',
  ru: 'Російська',
  pl: 'Польська',
  de: 'Німецька',
  fr: 'Французька',
  ro: 'Румунська',
  hu: 'Угорська',
  crh: 'Кримськотатарська',
  ukl: 'Українська жестова',
};

export const MESSENGER_NAMES: Record<Messenger, string> = {
  telegram: 'Telegram',
  viber: 'Viber',
  whatsapp: 'WhatsApp',
  phone: 'Телефон',
};

/** The Unified Register of Advocates of Ukraine. */
export const ADVOCATE_REGISTER_URL = 'https://erau.unba.org.ua/';

export function formatSpecialisations(categories: readonly Category[]): string {
  return categories.map((category) => SPECIALISATION_NAMES[category]).join(' · ');
}

export function formatLanguages(languages: readonly Language[]): string {
  const text = languages.map((language) => LANGUAGE_NAMES[language]).join(', ');
  return text.slice(0, 1) + text.slice(1).toLowerCase();
}

export function formatConsultationFormat(onlineConsult: boolean): string {
  return onlineConsult ? 'Онлайн або особисто' : 'Лише особисто';
}

/** Replaces a missing photo. */
export function getInitials(fullName: string): string {
  return fullName
    .split(/\s+/, 2)
    .map(([firstLetter]) => firstLetter)
    .join('');
}

export function formatPractice(yearCount: number): string {
  if (yearCount === 0) return 'перший рік практики';
  // Hermes has no Intl.PluralRules, and this package cannot rely on the app's polyfill.
  const lastDigit = yearCount >= 11 && yearCount <= 14 ? 0 : yearCount % 10;
  const unit = lastDigit === 1 ? 'рік' : lastDigit >= 2 && lastDigit <= 4 ? 'роки' : 'років';
  return `${yearCount}\u00a0${unit} практики`;
}
