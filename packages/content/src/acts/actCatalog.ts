import { CATEGORIES } from '@legal-rights/contracts/category';
import { array, object, string, tuple, type InferType } from 'yup';
import acts from '../../data/acts.json' with { type: 'json' };

export const catalogActSchema = object({
  /** Rada identifier (`nreg`). */
  actId: string().required(),
  title: string().required(),
  /** Follows a provision's label in a citation, so it is in the genitive case. */
  shortTitle: string().required(),
  /** Names a resolution or order in citations of text outside its main approved block. */
  enactingTitle: string(),
  structure: string()
    .oneOf(['articles', 'points'] as const)
    .required(),
  category: string().oneOf(CATEGORIES).required(),
  /** Names that people type after an article number. Matching ignores case and word endings. */
  aliases: array(string().required()).required(),
  repealedBy: string(),
  /** For a partly repealed act whose text does not mark the repeal: inclusive ranges that still apply. */
  articleRangesInForce: array(tuple([string().required(), string().required()]).required()),
  /** An imported edition older than this date is shown as superseded. */
  latestKnownEditionDate: string(),
}).noUnknown();

export type CatalogAct = InferType<typeof catalogActSchema>;

/** Ordered by demand, which is the import order. A test validates the file against the schema. */
export const ACT_CATALOG = acts as readonly CatalogAct[];

export const ACTS_IN_FORCE: readonly CatalogAct[] = ACT_CATALOG.filter((act) => !act.repealedBy);

const actsById = new Map(ACT_CATALOG.map((act) => [act.actId, act]));

export function findCatalogAct(actId: string): CatalogAct | undefined {
  return actsById.get(actId);
}

export function getCatalogAct(actId: string): CatalogAct {
  const act = findCatalogAct(actId);
  if (!act) throw new RangeError(`actId must be in the act catalog, received ${actId}`);
  return act;
}
