import { GUIDES } from '@legal-rights/content/guides';
import type { ReactElement } from 'react';
import { GuideRows } from './GuideRows';

const SHORTCUT_GUIDES = GUIDES.filter((guide) => guide.isUrgent).slice(0, 2);

/** The most urgent guides, as rows for a launch screen. */
export function GuideShortcuts(): ReactElement {
  return <GuideRows guides={SHORTCUT_GUIDES} />;
}
