import { isErrorCode, type ErrorCode } from '@legal-rights/contracts/errors';
import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';
import type { ApiFailure } from './apiResult';

const ERROR_MESSAGES: Record<ErrorCode, MessageDescriptor> = {
  invalid_request: msg`Не вдалося обробити запит. Перевірте введене та спробуйте ще раз.`,
  unauthorized: msg`Сеанс завершився. Увійдіть ще раз.`,
  forbidden: msg`Ця дія недоступна для вашого облікового запису.`,
  not_found: msg`Цього запису вже немає. Можливо, його видалили.`,
  payload_too_large: msg`Забагато даних для одного разу. Надішліть менше.`,
  rate_limited: msg`Забагато спроб поспіль. Трохи зачекайте.`,
  internal_error: msg`У нас стався збій. Спробуйте ще раз за хвилину.`,
  service_unavailable: msg`Сервіс тимчасово недоступний. Спробуйте за кілька хвилин.`,
  phone_invalid: msg`Перевірте номер. Наприклад: 067 123 45 67.`,
  phone_not_supported: msg`Не можемо надіслати код на цей номер. Укажіть інший мобільний номер.`,
  email_invalid: msg`Перевірте адресу. Наприклад: olena@example.com.`,
  code_invalid: msg`Код не підходить. Перевірте всі шість цифр.`,
  code_expired: msg`Код уже не діє. Надішліть новий.`,
  code_attempts_exceeded: msg`Забагато неправильних кодів. Зачекайте й надішліть новий.`,
  code_delivery_failed: msg`Не вдалося надіслати код. Спробуйте ще раз за хвилину.`,
  text_empty: msg`Спершу напишіть запитання.`,
  text_too_long: msg`Текст задовгий. Скоротіть його.`,
  quota_exhausted: msg`Безкоштовні запитання на цей місяць закінчилися.`,
  soft_cap_reached: msg`Ви досягли місячної межі запитань, яка захищає сервіс від зловживань. Вона оновиться першого числа.`,
  answer_pending: msg`Відповідь ще готується. Зачекайте кілька секунд.`,
  idempotency_key_reused: msg`Не вдалося повторити запит. Поставте запитання заново.`,
  answer_failed: msg`Не вдалося підготувати відповідь. Запитання не зараховано.`,
  answer_timeout: msg`Відповідь готувалася надто довго. Запитання не зараховано.`,
  model_busy: msg`Зараз дуже багато запитань. Трохи зачекайте.`,
  receipt_invalid: msg`Магазин не підтвердив покупку. Спробуйте відновити її.`,
  purchase_pending: msg`Магазин ще обробляє оплату. PRO ввімкнеться після її завершення.`,
  receipt_in_use: msg`Ця підписка належить іншому обліковому запису. Увійдіть із тим номером, з якого її оформили.`,
  store_unavailable: msg`Магазин не відповідає. Спробуйте пізніше.`,
  voice_locked: msg`Голосові запитання доступні з PRO.`,
  audio_invalid: msg`Не вдалося прочитати запис. Запишіть ще раз або введіть текст.`,
  audio_too_short: msg`Запис закороткий. Запишіть ще раз.`,
  audio_too_long: msg`Запис задовгий. Вкладіться у дві хвилини.`,
  speech_not_recognized: msg`У записі не чути слів. Запишіть ще раз або введіть текст.`,
  transcription_failed: msg`Не вдалося розпізнати. Спробуйте ще раз або введіть текст.`,
  document_locked: msg`Аналіз документів доступний із PRO.`,
  page_count_invalid: msg`Додайте від однієї до п’яти сторінок.`,
  image_invalid: msg`Цей файл не схожий на фото. Виберіть інший.`,
  image_too_large: msg`Фото завелике. Перезніміть сторінку або виберіть менший файл.`,
  photo_unclear: msg`Фото нечітке. Перезніміть за доброго освітлення.`,
  analysis_failed: msg`Не вдалося проаналізувати документ. Спробуйте ще раз.`,
  ocr_unavailable: msg`Аналіз документів тимчасово недоступний. Спробуйте пізніше.`,
  credentials_invalid: msg`Дані для входу не підходять. Перевірте їх.`,
  conflict: msg`Дані вже змінилися. Спробуйте ще раз.`,
};

/** A code that a newer server introduced gets the generic message. */
export function getErrorMessage(code: ErrorCode): string {
  return i18n._(ERROR_MESSAGES[isErrorCode(code) ? code : 'internal_error']);
}

function formatRetryDelay(delaySeconds: number): string {
  const minuteCount = Math.ceil(delaySeconds / 60);
  const hourCount = Math.ceil(minuteCount / 60);
  const delay =
    minuteCount < 60
      ? plural(minuteCount, { one: '# хвилину', few: '# хвилини', other: '# хвилин' })
      : plural(hourCount, { one: '# годину', few: '# години', other: '# годин' });
  return t`Повторити можна за ${delay}.`;
}

export function getFailureMessage(failure: ApiFailure): string {
  switch (failure.kind) {
    case 'offline':
      return t`Не вдалося з’єднатися. Перевірте інтернет і спробуйте ще раз.`;
    case 'timeout':
      return t`Сервер довго не відповідає. Спробуйте ще раз.`;
    case 'unexpected':
      return getErrorMessage('service_unavailable');
    case 'rejected':
      return failure.retryAfterSeconds
        ? `${getErrorMessage(failure.code)} ${formatRetryDelay(failure.retryAfterSeconds)}`
        : getErrorMessage(failure.code);
  }
}
