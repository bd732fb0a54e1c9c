import { expect, it } from 'vitest';
import { createDirectorySource, readActs } from '../sources/index.ts';
import { createLegislationIndex, loadSearchContent } from './index.ts';

const acts = await readActs(createDirectorySource(process.env.LEGISLATION_SOURCE));
const content = await loadSearchContent();
const index = await createLegislationIndex(acts, content);

it('resolves the citation label of every numbered provision to that provision', () => {
  const unresolvedLabels = acts
    .flatMap((act) => act.provisions)
    .filter(
      ({ status, article }) => status === 'in_force' && !/^(enacting|approved|annex[^/]*$)/.test(article),
    )
    .map(({ id }) => index.getProvision(id))
    .filter(({ id, citationLabel }) => {
      const references = index.findReferences(citationLabel);
      return references.length !== 1 || references[0].provisionIds.join() !== id;
    })
    .map(({ citationLabel }) => citationLabel);
  expect(unresolvedLabels).toEqual([]);
});

it.each([
  ['ст. 130 КУпАП', '8073-10:130'],
  ['ч.3 ст 210¹', '8073-10:210-1'],
  ['210.1 купап', '8073-10:210-1'],
  ['СТ 2101 КУПАП', '8073-10:210-1'],
  ['ст. 122 ч. 2 КУпАП, штраф 510 грн', '8073-10:122'],
  ['п. 12.4 ПДР', '1306-2001-п:12.4'],
  ['ПДД 12.4', '1306-2001-п:12.4'],
  ['пункт 31.4.3 Правил дорожнього руху', '1306-2001-п:31.4'],
  ['п. 2.1 а ПДР', '1306-2001-п:2.1'],
  ['постанова 560 пункт 41', '560-2024-п:41'],
  ['п.41 постанови КМУ №560', '560-2024-п:41'],
  ['пункт 41 Порядку, затвердженого постановою Кабінету Міністрів України № 560', '560-2024-п:41'],
  ['п. 1 ст. 40 КЗпП', '322-08:40'],
  ['407 статья УК Украины', '2341-14:407'],
  ['ст.130 КК', '2341-14:130'],
  ['стаття 23 Закону України «Про мобілізаційну підготовку та мобілізацію»', '3543-12:23'],
  ['ст. 23 закону 3543-XII', '3543-12:23'],
  ['63 стаття Конституції', '254к/96-вр:63'],
])('ranks the reference in %j first', async (question, expectedId) => {
  const { results } = await index.searchProvisions({ question });
  expect(results[0]).toMatchObject({ origin: 'reference', provision: { id: expectedId } });
});

it.each([
  ['ст. 999 КК', 'nonexistent'],
  ['ст. 211-1 КУпАП', 'excluded'],
  ['ст. 164 Податкового кодексу', 'unresolved'],
  ['п. 5.2 договору оренди', 'unresolved'],
])('reports %j as %s', (text, status) => {
  expect(index.findReferences(text)).toMatchObject([{ status, provisionIds: [] }]);
});

it('links annotations only to paragraphs of provisions in force', () => {
  const brokenLinks = content.annotationFiles
    .flatMap(({ annotations }) => annotations.flatMap(({ links }) => links ?? []))
    .filter(
      ({ provisionId, paragraphIndex = 0 }) => !index.getProvision(provisionId)?.paragraphs[paragraphIndex],
    );
  expect(brokenLinks).toEqual([]);
});
