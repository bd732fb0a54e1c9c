import { GUIDES } from '@legal-rights/content/guides';
import type { ReactElement } from 'react';
import { AllGuidesRow } from './AllGuidesRow';
import { GuideRows } from './GuideRows';

const SHORTCUT_GUIDES = GUIDES.filter((guide) => guide.isUrgent).slice(0, 2);

/** Rows for a launch screen. The last one leads to a list that starts with every urgent guide. */
export function GuideShortcuts(): ReactElement {
  return (
    <>
      <GuideRows guides={SHORTCUT_GUIDES} />
      <AllGuidesRow />
    </>
  );
}
