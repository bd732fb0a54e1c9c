import { MESSENGER_NAMES } from '@legal-rights/content/lawyers';
import type { LawyerProfile, LawyerStatus } from '@legal-rights/contracts/admin/lawyers';
import type { Tone } from '../../ui/Stamp.tsx';

export const STATUS_LABELS: Record<LawyerStatus, string> = {
  listed: 'У каталозі',
  unverified: 'Не перевірено',
  hidden: 'Приховано',
};

export const STATUS_TONES: Partial<Record<LawyerStatus, Tone>> = { listed: 'primary', unverified: 'warning' };

export const PROFILE_FIELD_LABELS: Record<keyof LawyerProfile, string> = {
  fullName: 'Ім’я та прізвище',
  city: 'Місто',
  yearsPractice: 'Років практики',
  categories: 'Спеціалізація',
  languages: 'Мови',
  onlineConsult: 'Консультує онлайн',
  bio: 'Про практику',
  feeNote: 'Орієнтовна вартість',
  ...MESSENGER_NAMES,
};
