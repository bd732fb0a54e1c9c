import { expect, it } from 'vitest';
import { DEADLINES } from '../deadlines/index.ts';
import { DRAFTS } from '../drafts/index.ts';
import { GUIDES } from '../guides/index.ts';
import { parseProvisionId } from '../sources/index.ts';
import { findMatchingActions } from './index.ts';

function findActionIds(context) {
  const { deadlines, drafts } = findMatchingActions(context);
  return [deadlines, drafts].map((actions) => actions.map(({ id }) => id));
}

it.each([
  [
    ['8073-10:289', '8073-10:210-1'],
    [['tcc-fine-appeal'], ['tcc-fine-claim']],
  ],
  [
    ['8073-10:122', '8073-10:289'],
    [['police-fine-appeal'], ['traffic-fine-complaint', 'traffic-fine-claim']],
  ],
  [['435-15:1270'], [['inheritance-acceptance'], []]],
  [['254к/96-вр:1'], [[], []]],
  [[], [[], []]],
])('matches an answer that cites %j', (provisionIds, expectedIds) => {
  expect(findActionIds({ citations: provisionIds.map(parseProvisionId) })).toEqual(expectedIds);
});

it.each([
  ['traffic_fine', {}, ['police-fine-appeal', 'fine-payment']],
  [
    'traffic_fine',
    { recordingMethod: 'camera' },
    ['camera-fine-appeal', 'camera-fine-discount', 'camera-fine-payment'],
  ],
  [
    'other',
    { offenceArticle: 'ч. 3 ст. 210-1', fineAmount: 17_000 },
    ['tcc-fine-appeal', 'tcc-fine-discount', 'fine-payment'],
  ],
  [
    'tcc_summons',
    { offenceArticle: 'ст. 210-1', fineAmount: 17_000 },
    ['summons-absence-notice', 'summons-arrival'],
  ],
  ['offence_protocol', { offenceArticle: 'ст. 210-1' }, []],
])('matches the deadlines of a %s with facts %j', (documentType, facts, expectedIds) => {
  expect(findActionIds({ document: { documentType, facts } })[0]).toEqual(expectedIds);
});

it('matches a guide, and links only to guides that exist', () => {
  expect(findActionIds({ guideId: 'child-support' })).toEqual([[], ['alimony-order-application']]);
  const linkedIds = [...DEADLINES, ...DRAFTS].flatMap(({ links }) => links.guideIds);
  expect(GUIDES.map(({ id }) => id)).toEqual(expect.arrayContaining(linkedIds));
});

it('links deadlines only to drafts that exist', () => {
  expect(DRAFTS.map(({ id }) => id)).toEqual(
    expect.arrayContaining(DEADLINES.flatMap(({ draftIds }) => draftIds ?? [])),
  );
});
