import { t } from '@lingui/core/macro';
import { formatDate } from '../../i18n/formatDate';

export function formatEdition(editionDate: string): string {
  const date = formatDate(editionDate);
  return t`Редакція від ${date}`;
}
