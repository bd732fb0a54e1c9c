import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Section, Sheet } from '../../ui';
import { ActionLinkRows } from '../actions/ActionLinkRows';
import { HotlinesLinkRow } from '../hotlines/HotlinesLinkRow';

export function ToolsSection(): ReactElement {
  return (
    <Section title={t`Стане в пригоді`}>
      <Sheet>
        <ActionLinkRows />
        <HotlinesLinkRow />
      </Sheet>
    </Section>
  );
}
