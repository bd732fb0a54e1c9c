import type { ErrorCode } from '@legal-rights/contracts/errors';
import { html } from 'hono/html';
import type { ApiError } from '../../http/ApiError.ts';
import { ACCOUNT_DELETION_PATH, APP_NAME, renderFolderCard, type Markup, type Page } from './layout.ts';

const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  phone_invalid: 'Перевірте номер. Наприклад: 067 123 45 67.',
  phone_not_supported: 'Не можемо надіслати код на цей номер. Укажіть мобільний номер, з яким ви входили.',
  code_invalid: 'Код не підходить. Перевірте всі шість цифр.',
  code_expired: 'Код уже не діє. Надішліть новий.',
  code_attempts_exceeded: 'Забагато неправильних кодів.',
  rate_limited: 'Забагато спроб поспіль.',
};

function renderError(error: ApiError | undefined): Markup | undefined {
  if (!error) return undefined;
  const { retryAfterSeconds } = error.details;
  return html`<p class="error" role="alert">
    ${ERROR_MESSAGES[error.code] ?? 'Не вдалося виконати запит. Спробуйте ще раз за хвилину.'}
    ${retryAfterSeconds ? `Повторити можна за ${Math.ceil(retryAfterSeconds / 60)} хв.` : ''}
  </p>`;
}

function createPage(title: string, introduction: string, form?: Markup): Page {
  return {
    title,
    content: html`<div class="introduction">
        <h1>${title}</h1>
        <p>${introduction}</p>
      </div>
      <p class="notice">
        <strong>Видалення не скасовує підписки PRO.</strong> Магазин списуватиме кошти, доки ви не скасуєте її
        в <a href="https://apps.apple.com/account/subscriptions">App Store</a> або
        <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.
      </p>
      ${form}`,
  };
}

export function createPhonePage(phone = '', error?: ApiError): Page {
  const form = html`<form method="post">
    <label class="secondary">
      Номер телефону
      <input
        class="field"
        name="phone"
        type="tel"
        autocomplete="tel"
        required
        value="${phone}"
        aria-invalid="${String(Boolean(error))}"
      />
    </label>
    ${renderError(error)}
    <button class="button">Отримати код</button>
  </form>`;
  return createPage(
    'Видалення облікового запису',
    `Ми одразу й назавжди зітремо із сервера застосунку «${APP_NAME}» ваш номер, електронну адресу, розмови, фото документів і дані про підписку. Щоб підтвердити, що запис ваш, потрібен код для входу.`,
    renderFolderCard('Крок 1 із 2', form),
  );
}

export function createCodePage(phone: string, error?: ApiError): Page {
  const forms = html`<form method="post">
      <input type="hidden" name="phone" value="${phone}" />
      <label class="secondary">
        Код із повідомлення
        <input
          class="field"
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          required
          aria-invalid="${String(Boolean(error))}"
        />
      </label>
      ${renderError(error)}
      <label class="consent"
        ><input type="checkbox" required />Розумію, що відновити дані буде неможливо</label
      >
      <button class="button danger">Видалити назавжди</button>
    </form>
    <form method="post">
      <input type="hidden" name="phone" value="${phone}" />
      <div class="actions">
        <button class="button tonal" name="channel" value="sms">Новий код у SMS</button>
        <a class="button tonal" href="${ACCOUNT_DELETION_PATH}">Інший номер</a>
      </div>
    </form>`;
  return createPage(
    'Підтвердьте видалення',
    `Ми надіслали код у SMS на ${phone} або на електронну адресу, якщо ви додали її в профілі.`,
    renderFolderCard('Крок 2 із 2', forms),
  );
}

export function createResultPage(wasDeleted: boolean): Page {
  return wasDeleted
    ? createPage(
        'Обліковий запис видалено',
        'Ваші дані стерто із сервера. Щоб стерти їх і з телефона, видаліть застосунок.',
      )
    : createPage(
        'Облікового запису немає',
        'Із цим номером не пов’язано жодних даних. Можливо, ви входили з іншим номером.',
      );
}
