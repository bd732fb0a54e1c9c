import type { Lawyer, LawyerCities, LawyerFilter, LawyerPage } from '@legal-rights/contracts/lawyers';
import { hasErrorCode, type ApiResult } from '../../api/apiResult';
import { AccountStore } from '../../runtime/Store';
import { compareLawyers, isAfterPage, matchesFilter } from './lawyerQueries';

const PAGE_SIZE = 50;
/** Keeps the record below the 2 MB that Android can read from one row, with the longest biographies. */
const MAX_CACHED_LAWYER_COUNT = 250;

/** Requests lawyers and keeps the responses for offline use. */
export class LawyerStore extends AccountStore {
  readonly cities = this.context.storage.openValue<string[]>({ name: 'lawyerCities', defaultValue: [] });
  /** Lawyers at the end are evicted first. */
  private readonly cache = this.context.storage.openValue<Lawyer[]>({ name: 'lawyers', defaultValue: [] });
  private hasPrefetched = false;

  listCachedLawyers(filter: LawyerFilter): Lawyer[] {
    return this.cache
      .get()
      .filter((lawyer) => matchesFilter(lawyer, filter))
      .sort(compareLawyers);
  }

  findCachedLawyer(lawyerId: string): Lawyer | undefined {
    return this.cache.get().find(({ id }) => id === lawyerId);
  }

  /** Requests the page after `loadedPages`, or the first page. */
  async fetchPage(filter: LawyerFilter, loadedPages?: LawyerPage): Promise<ApiResult<LawyerPage>> {
    const result = await this.context.api.requestPublic<LawyerPage>('GET /lawyers', {
      query: { ...filter, limit: PAGE_SIZE, cursor: loadedPages?.nextCursor ?? undefined },
    });
    if (result.ok) {
      const page = result.data;
      const pageIds = new Set(page.lawyers.map(({ id }) => id));
      // A cached lawyer who belongs in this page but is missing from it has been hidden or changed.
      const belongsInPage = (lawyer: Lawyer): boolean =>
        matchesFilter(lawyer, filter) &&
        (!loadedPages || isAfterPage(lawyer, loadedPages)) &&
        !isAfterPage(lawyer, page);
      const others = this.cache.get().filter((lawyer) => !pageIds.has(lawyer.id) && !belongsInPage(lawyer));
      this.updateCache(loadedPages ? [...others, ...page.lawyers] : [...page.lawyers, ...others]);
    }
    return result;
  }

  async fetchLawyer(lawyerId: string): Promise<ApiResult<Lawyer>> {
    const result = await this.context.api.requestPublic<Lawyer>('GET /lawyers/:id', { id: lawyerId });
    const others = this.cache.get().filter(({ id }) => id !== lawyerId);
    if (result.ok) this.updateCache([result.data, ...others]);
    else if (hasErrorCode(result, 'not_found')) this.updateCache(others);
    return result;
  }

  readonly refreshCities = async (): Promise<void> => {
    const result = await this.context.api.requestPublic<LawyerCities>('GET /lawyer-cities');
    if (result.ok) await this.cities.set(result.data.cities);
  };

  /** Runs once per launch, so that a user who never opened the directory can still call a lawyer offline. */
  readonly prefetchLawyers = async (): Promise<void> => {
    this.hasPrefetched ||= (await this.fetchPage({})).ok;
  };

  private updateCache(lawyers: Lawyer[]): void {
    const previous = this.cache.get();
    const next = lawyers.slice(0, MAX_CACHED_LAWYER_COUNT);
    // Scrolling past a full cache must not encrypt it again for every page.
    if (next.length !== previous.length || next.some((lawyer, index) => lawyer !== previous[index]))
      void this.cache.set(next);
  }
}
