import { HOTLINE_IDS } from '@legal-rights/content/hotlines';
import type { ReactElement } from 'react';
import { Screen, Sheet } from '../../ui';
import { HotlineRow } from './HotlineRow';

export function HotlinesScreen(): ReactElement {
  return (
    <Screen>
      <Sheet>
        {HOTLINE_IDS.map((hotlineId) => (
          <HotlineRow key={hotlineId} hotlineId={hotlineId} />
        ))}
      </Sheet>
    </Screen>
  );
}
