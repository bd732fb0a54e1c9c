import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { FolderCard, Sheet, SheetRow } from '../../ui';

export function BenefitsCard(): ReactElement {
  return (
    <FolderCard label={t`Що дає PRO`} isPadded={false}>
      <Sheet>
        <SheetRow
          icon="infinity"
          title={t`Запитання без ліміту`}
          description={t`Уточнюйте, доки не стане зрозуміло`}
        />
        <SheetRow
          icon="file-search-outline"
          title={t`Аналіз документів`}
          description={t`Дізнайтеся, що підписуєте`}
        />
        <SheetRow
          icon="microphone-outline"
          title={t`Запитання голосом`}
          description={t`Коли немає часу друкувати`}
        />
      </Sheet>
    </FolderCard>
  );
}
