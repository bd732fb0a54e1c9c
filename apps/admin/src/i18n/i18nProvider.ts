import polyglotI18nProvider from 'ra-i18n-polyglot';
import ukrainianMessages from 'ra-language-ukrainian';
import { mergeTranslations, type TranslationMessages } from 'react-admin';
import { VALIDATION_MESSAGES } from './errorMessages.ts';

/** The strings that ra-language-ukrainian lacks, and replacements for its unidiomatic ones. */
const FRAMEWORK_MESSAGES = {
  action: {
    cancel: 'Скасувати',
    reset: 'Скинути',
    search_columns: 'Пошук стовпців',
    select_all_button: 'Обрати всі',
  },
  auth: { auth_check_error: 'Увійдіть, щоб продовжити', email: 'Електронна адреса', sign_in: 'Увійти' },
  guesser: { empty: { title: 'Немає даних', message: 'Перевірте джерело даних' } },
  message: {
    access_denied: 'У вас немає доступу до цієї сторінки',
    authentication_error: 'Не вдалося перевірити дані для входу.',
    invalid_form: 'Виправте позначені поля',
    loading: 'Зачекайте, будь ласка',
    not_found: 'Такої сторінки немає. Перевірте посилання.',
    placeholder_data_warning: 'Немає зв’язку: дані не оновлено.',
    select_all_limit_reached: 'Записів забагато. Обрано перші %{max}.',
    unsaved_changes: 'Є незбережені зміни. Вийти без збереження?',
  },
  navigation: {
    clear_filters: 'Очистити фільтри',
    no_filtered_results: 'За цими фільтрами нічого немає.',
    no_results: 'Записів ще немає',
    page_range_info: '%{offsetBegin}–%{offsetEnd} із %{total}',
  },
  notification: {
    created: 'Збережено',
    updated: 'Зміни збережено',
    item_doesnt_exist: 'Не вдалося відкрити запис',
    logged_out: 'Сеанс завершився. Увійдіть ще раз.',
    offline: 'Немає зв’язку. Не вдалося завантажити дані.',
  },
  page: {
    access_denied: 'Немає доступу',
    authentication_error: 'Помилка входу',
    dashboard: 'Статистика',
    edit: '%{recordRepresentation}',
  },
  sort: { sort_by: '%{field}: сортувати %{order}', ASC: 'за зростанням', DESC: 'за спаданням' },
  validation: { required: VALIDATION_MESSAGES.text_empty, unique: 'Таке значення вже є' },
};

const RESOURCE_MESSAGES = {
  lawyers: { name: 'Юристи' },
  reports: { name: 'Скарги' },
  legislation: { name: 'Законодавство' },
  audit: { name: 'Журнал дій' },
};

export const i18nProvider = polyglotI18nProvider(
  () =>
    mergeTranslations(ukrainianMessages, {
      ra: FRAMEWORK_MESSAGES,
      resources: RESOURCE_MESSAGES,
      ...VALIDATION_MESSAGES,
    }) as TranslationMessages,
  'uk',
  [],
  // Ukrainian is the only language, so labels are written in place rather than as keys.
  { allowMissing: true },
);
