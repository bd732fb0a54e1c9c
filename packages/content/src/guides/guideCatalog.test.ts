import { readdirSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import sourceSummaries from '../../data/guideSourceSummaries.json' with { type: 'json' };
import { HOTLINES } from '../hotlines/index.ts';
import { guideSchema } from './guide.ts';
import { findGuide, findGuides, findGuideSource, getGuideItems, GUIDES } from './guideCatalog.ts';
import { GUIDE_FILES } from './guideFiles.ts';

it('loads every file of the guide directory once', () => {
  const fileNames = readdirSync(new URL('../../data/guides', import.meta.url));
  expect(GUIDES.map((guide) => `${guide.id}.json`).sort()).toEqual(fileNames.sort());
  expect(GUIDES.length).toBeGreaterThanOrEqual(44);
});

describe.each(GUIDE_FILES)('$id', (guide) => {
  it('satisfies the schema', () => {
    expect(() => guideSchema.validateSync(guide, { strict: true })).not.toThrow();
  });

  it('has a source for exactly the provisions that it cites', () => {
    const provisionIds = [guide, ...getGuideItems(guide)].flatMap((item) => item.provisionIds ?? []);
    expect(new Set(Object.keys(guide.sources))).toEqual(new Set(provisionIds));
  });

  it('links to other existing guides', () => {
    expect(findGuides(guide.relatedGuideIds)).toHaveLength(guide.relatedGuideIds.length);
    expect(guide.relatedGuideIds).not.toContain(guide.id);
  });
});

it('has a summary for exactly the cited provisions', () => {
  expect(new Set(Object.keys(sourceSummaries))).toEqual(
    new Set(GUIDES.flatMap((guide) => Object.keys(guide.sources))),
  );
});

it('converts every fine to hryvnias', () => {
  expect(findGuide('tcc-fine').wartimeRules[0].text).toMatch(/17\s000–25\s500\sгрн/);
  expect(GUIDES.flatMap(getGuideItems).filter((item) => item.text.includes('{'))).toEqual([]);
});

it('names only toll-free numbers of the hotline list', () => {
  const phones = GUIDES.flatMap(getGuideItems).flatMap((item) => item.text.match(/0 800[ \d]+\d/g) ?? []);
  expect(Object.values(HOTLINES).map((hotline) => hotline.phone)).toEqual(expect.arrayContaining(phones));
});

it('returns the summary of a source only for the cited wording', () => {
  const { hash } = findGuide('tcc-fine').sources['8073-10:210-1'];
  expect(findGuideSource('8073-10:210-1', hash)).toMatchObject({
    citation: { label: 'ст. 210-1 КУпАП' },
    summary: expect.stringMatching(/17\s000/),
  });
  expect(findGuideSource('8073-10:210-1', 'another-hash')).toBeUndefined();
});

it('skips guide ids that this release does not have', () => {
  expect(findGuides(['future-guide', 'divorce'])).toEqual([findGuide('divorce')]);
});
