import type { Message } from '@legal-rights/contracts/messages';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { formatDate } from '../../i18n/formatDate';
import { Banner } from '../../ui';

export function CorrectionBanner({ correction }: Pick<Message, 'correction'>): ReactElement | null {
  if (!correction) return null;
  const date = formatDate(correction.createdAt);
  return (
    <Banner
      tone="caution"
      icon="account-edit-outline"
      title={t`Наше виправлення від ${date}`}
      message={correction.text}
    />
  );
}
