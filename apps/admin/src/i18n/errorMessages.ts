import { MAX_PHOTO_BYTES, MAX_YEARS_PRACTICE } from '@legal-rights/contracts/admin/lawyers';
import type { ErrorCode } from '@legal-rights/contracts/errors';

export const CONNECTION_ERROR_MESSAGE = 'Немає зв’язку із сервером. Перевірте інтернет і спробуйте ще раз.';
export const PHOTO_REQUIREMENTS = `JPEG, PNG або WebP до ${MAX_PHOTO_BYTES / 1024 / 1024} МБ`;

/** Translations of the messages of validation rules. */
export const VALIDATION_MESSAGES = {
  text_empty: 'Заповніть це поле',
  text_too_long: 'Текст задовгий',
  selection_empty: 'Виберіть принаймні один варіант',
  city_invalid: 'Укажіть назву міста',
  years_invalid: `Укажіть ціле число від 0 до ${MAX_YEARS_PRACTICE}`,
  phone_invalid: 'Перевірте номер. Наприклад: 067 123 45 67',
  telegram_invalid: 'Укажіть @ім’я латиницею, посилання t.me на людину або номер',
  contact_required: 'Додайте телефон або хоча б один месенджер',
  certificate_invalid: 'Номер має містити цифри',
};

const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  invalid_request: 'Сервер не прийняв дані. Перевірте їх і спробуйте ще раз.',
  credentials_invalid: 'Неправильна адреса або пароль.',
  unauthorized: 'Увійдіть, щоб продовжити.',
  not_found: 'Цього запису немає. Можливо, користувач видалив свої дані.',
  rate_limited: 'Забагато спроб. Спробуйте за 15 хвилин.',
  conflict:
    'Інший оператор уже змінив цей запис. Натисніть «Оновити» вгорі, перевірте дані та збережіть ще раз.',
  image_invalid: `Не вдалося прочитати фото. Потрібен файл ${PHOTO_REQUIREMENTS}.`,
};

export function getErrorMessage(code: ErrorCode | undefined): string {
  return (code && ERROR_MESSAGES[code]) ?? 'На сервері стався збій. Спробуйте ще раз за хвилину.';
}
