import { formatCitationLabel, getActUrl, getCatalogAct } from '@legal-rights/content/acts';
import type { Annotation } from '@legal-rights/content/annotations';
import { renderFines } from '@legal-rights/content/fines';
import { parseProvisionId, type ProvisionId, type ProvisionSource } from '@legal-rights/content/sources';
import type { ParsedAct, Provision } from '../provisions/index.ts';
import type { Description, SearchContent } from './searchContent.ts';
import type { IndexedProvision, Rule } from './types.ts';

const MAX_CHUNK_LENGTH = 1200;

/** The unit of ranking: an annotated rule, a guide, or a run of paragraphs that no annotation covers. */
export interface Passage {
  provision: IndexedProvision;
  paragraphIndexes: number[];
  links: Rule['links'];
  description?: Description;
  rule?: Rule;
}

export interface Corpus {
  provisionsById: Map<ProvisionId, IndexedProvision>;
  /** Passages with a description come first, so the vector matrix shares their positions. */
  passages: Passage[];
}

export function describeProvision(provision: Provision, editionDate: string): IndexedProvision {
  return {
    ...provision,
    actTitle: getCatalogAct(provision.actId).title,
    citationLabel: formatCitationLabel(provision),
    editionDate,
    url: getActUrl(provision.actId, provision.anchor),
    rules: [],
  };
}

function describeUnimportedProvision(
  id: ProvisionId,
  { label, hash, editionDate }: ProvisionSource,
): IndexedProvision {
  return describeProvision(
    { id, ...parseProvisionId(id), label, hash, title: '', status: 'in_force', paragraphs: [], notes: [] },
    editionDate,
  );
}

function createRule(annotation: Annotation, provision: Provision, source: ProvisionSource | undefined): Rule {
  const isCurrent = source?.hash === provision.hash;
  const hasSameParagraphs = isCurrent && source.paragraphCount === provision.paragraphs.length;
  return {
    summary: isCurrent ? renderFines(annotation.summary) : undefined,
    paragraphIndexes: hasSameParagraphs
      ? (annotation.paragraphIndexes ?? [...provision.paragraphs.keys()])
      : [],
    category: annotation.category,
    period: annotation.period,
    isCore: annotation.isCore,
    links: annotation.links ?? [],
  };
}

function chunkUncoveredParagraphs(provision: IndexedProvision): Passage[] {
  const coveredIndexes = new Set(provision.rules.flatMap((rule) => rule.paragraphIndexes));
  const passages: Passage[] = [];
  let chunkLength = Infinity;
  provision.paragraphs.forEach(({ text }, index) => {
    if (coveredIndexes.has(index)) {
      chunkLength = Infinity;
      return;
    }
    // A sanction stays with the offence that precedes it.
    if (
      chunkLength === Infinity ||
      (chunkLength + text.length > MAX_CHUNK_LENGTH && !/^(тягн|кара)/.test(text))
    ) {
      passages.push({ provision, paragraphIndexes: [], links: [] });
      chunkLength = 0;
    }
    passages.at(-1)?.paragraphIndexes.push(index);
    chunkLength += text.length;
  });
  return passages;
}

/** Joins imported text with annotations. An act that is not imported is represented by its annotations alone. */
export function buildCorpus(
  acts: readonly ParsedAct[],
  { annotationFiles, guides = [] }: SearchContent,
): Corpus {
  const provisionsById = new Map<ProvisionId, IndexedProvision>();
  for (const { provisions, editionDate } of acts) {
    for (const provision of provisions)
      provisionsById.set(provision.id, describeProvision(provision, editionDate));
  }

  const annotatedPassages = annotationFiles.flatMap(({ actId, annotations, sources }) => {
    if (!acts.some((act) => act.actId === actId)) {
      for (const [id, source] of Object.entries(sources)) {
        if (source) provisionsById.set(id, describeUnimportedProvision(id, source));
      }
    }
    return annotations.flatMap((annotation) => {
      const provision = provisionsById.get(annotation.provisionId);
      if (provision?.status !== 'in_force') return [];
      const rule = createRule(annotation, provision, sources[annotation.provisionId]);
      provision.rules.push(rule);
      return [
        {
          provision,
          paragraphIndexes: rule.paragraphIndexes,
          links: rule.links,
          description: annotation,
          rule,
        },
      ];
    });
  });

  // A guide stands for its first governing provision and links to the others.
  const guidePassages = guides.flatMap((guide) => {
    const provision = provisionsById.get(guide.provisionIds[0] ?? '');
    const links = guide.provisionIds.map((provisionId) => ({ provisionId }));
    return provision?.status === 'in_force'
      ? [{ provision, paragraphIndexes: [], links, description: guide }]
      : [];
  });

  return {
    provisionsById,
    passages: [
      ...annotatedPassages,
      ...guidePassages,
      ...provisionsById.values().flatMap(chunkUncoveredParagraphs),
    ],
  };
}
