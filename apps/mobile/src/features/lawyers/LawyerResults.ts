import type { Lawyer, LawyerFilter, LawyerPage } from '@legal-rights/contracts/lawyers';
import { computed } from 'mobx';
import { getFailure, type ApiFailure } from '../../api/apiResult';
import { createState } from '../../runtime/createState';
import { isAfterPage } from './lawyerQueries';
import type { LawyerStore } from './LawyerStore';

function excludeLawyers(lawyers: Lawyer[], excludedLawyers: Lawyer[]): Lawyer[] {
  const excludedIds = new Set(excludedLawyers.map(({ id }) => id));
  return lawyers.filter(({ id }) => !excludedIds.has(id));
}

/** The list for one filter: cached lawyers until the server responds, then the loaded pages. */
export class LawyerResults {
  readonly failure = createState<ApiFailure | undefined>(undefined);
  readonly isLoadingMore = createState(false);
  private readonly loadedPages = createState<LawyerPage | undefined>(undefined);
  private readonly store: LawyerStore;
  private readonly filter: LawyerFilter;
  readonly lawyers = computed(
    () => this.loadedPages.get()?.lawyers ?? this.store.listCachedLawyers(this.filter),
  );

  constructor(store: LawyerStore, filter: LawyerFilter) {
    this.store = store;
    this.filter = filter;
  }

  get isLoaded(): boolean {
    return this.loadedPages.get() !== undefined;
  }

  /** Replaces the first page and keeps the later ones, so that the list keeps its scroll position. */
  readonly refresh = async (): Promise<void> => {
    this.failure.set(undefined);
    const result = await this.store.fetchPage(this.filter);
    if (!result.ok) return this.failure.set(result.failure);
    const page = result.data;
    const { lawyers, nextCursor } = this.loadedPages.get() ?? page;
    const laterLawyers = excludeLawyers(lawyers, page.lawyers).filter((lawyer) => isAfterPage(lawyer, page));
    this.loadedPages.set(
      laterLawyers.length > 0 ? { lawyers: [...page.lawyers, ...laterLawyers], nextCursor } : page,
    );
  };

  readonly loadMore = async (): Promise<void> => {
    const loadedPages = this.loadedPages.get();
    if (!loadedPages?.nextCursor || this.isLoadingMore.get()) return;
    this.isLoadingMore.set(true);
    const result = await this.store.fetchPage(this.filter, loadedPages);
    this.failure.set(getFailure(result));
    if (result.ok) {
      const earlierLawyers = excludeLawyers(this.lawyers.get(), result.data.lawyers);
      this.loadedPages.set({ ...result.data, lawyers: [...earlierLawyers, ...result.data.lawyers] });
    }
    this.isLoadingMore.set(false);
  };
}
