import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Text } from '../../ui';

export function SourceCredit(): ReactElement {
  return (
    <Text variant="secondary">
      {t`Джерело: відкриті дані Верховної Ради України, data.rada.gov.ua. Ліцензія CC BY 4.0. Текст поділено на статті, історію змін вилучено.`}
    </Text>
  );
}
