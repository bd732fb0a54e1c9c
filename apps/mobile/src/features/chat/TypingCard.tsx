import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Column, FolderCard, Row, Text, useColors } from '../../ui';

export function TypingCard(): ReactElement {
  return (
    <FolderCard label={t`Відповідь ШІ`}>
      <Row gap="md" role="status" aria-live="polite">
        <ActivityIndicator aria-hidden color={useColors().primary} />
        <Column isFlexible>
          <Text variant="strong">{t`Шукаємо в законах…`}</Text>
          <Text variant="secondary">{t`Це займе до 30 секунд. Можна закрити застосунок: відповідь збережеться.`}</Text>
        </Column>
      </Row>
    </FolderCard>
  );
}
