import { HOTLINES } from '@legal-rights/content/hotlines';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Column, ErrorState, Screen, useColors } from '../ui';

export function LaunchFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const legalAidPhone = HOTLINES.legal_aid.phone;
  return (
    <Column isFlexible style={{ backgroundColor: useColors().background }}>
      <Screen>
        <ErrorState
          message={t`Телефон не дав доступу до збережених даних. Розблокуйте або перезапустіть його. Безоплатна правнича допомога: ${legalAidPhone}.`}
          onRetry={onRetry}
        />
      </Screen>
    </Column>
  );
}
