import type { Citation } from '@legal-rights/contracts/legislation';
import sourceSummaries from '../../data/guideSourceSummaries.json' with { type: 'json' };
import { renderFines } from '../fines/index.ts';
import { createCitation, type ProvisionId } from '../sources/index.ts';
import type { Guide, GuideItem } from './guide.ts';
import { GUIDE_FILES } from './guideFiles.ts';

const LIST_SECTIONS = [
  'wartimeRules',
  'immediateSteps',
  'steps',
  'phrases',
  'permitted',
  'prohibited',
  'deadlines',
] as const;

function renderItem<Item extends GuideItem>(item: Item): Item {
  return { ...item, text: renderFines(item.text) };
}

/** In display order, with fines in hryvnias. */
export const GUIDES: readonly Guide[] = GUIDE_FILES.map((guide) => ({
  ...guide,
  ...Object.fromEntries(LIST_SECTIONS.map((section) => [section, guide[section].map(renderItem)])),
  summary: renderItem(guide.summary),
}));

export function findGuide(guideId: string): Guide | undefined {
  return GUIDES.find((guide) => guide.id === guideId);
}

/** Skips unknown ids, which a server newer than the app can send. */
export function findGuides(guideIds: readonly string[]): Guide[] {
  return guideIds.flatMap((guideId) => findGuide(guideId) ?? []);
}

export function getGuideItems(guide: Guide): GuideItem[] {
  return [guide.summary, ...LIST_SECTIONS.flatMap((section) => guide[section])];
}

export function getImmediateSteps(guide: Guide): string[] {
  return guide.immediateSteps.map((step) => step.text);
}

export function getGuideCitations(guide: Guide): Citation[] {
  return Object.keys(guide.sources).map((provisionId) => createCitation(provisionId, guide.sources));
}

/** What is known without a network about a wording that a guide cites. */
export interface GuideSource {
  citation: Citation;
  summary: string;
}

export function findGuideSource(provisionId: ProvisionId, hash: string): GuideSource | undefined {
  const guide = GUIDES.find(({ sources }) => sources[provisionId]?.hash === hash);
  const summary = (sourceSummaries as Partial<Record<ProvisionId, string>>)[provisionId];
  if (!guide || summary === undefined) return undefined;
  return { citation: createCitation(provisionId, guide.sources), summary: renderFines(summary) };
}
