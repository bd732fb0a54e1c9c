import { MAX_PAGE_COUNT } from '@legal-rights/contracts/documents';
import { createState } from '../../runtime/createState';
import { AccountStore } from '../../runtime/Store';

export interface Page {
  uri: string;
  isUnclear: boolean;
}

export type PageProblem = 'import_failed' | 'too_many_pages' | 'pages_lost';

/** The photographed pages, in order. They are kept until the analysis succeeds or the user removes them. */
export class PageListStore extends AccountStore {
  readonly isImporting = createState(false);
  readonly problem = createState<PageProblem | undefined>(undefined);
  private readonly storedPages = this.context.storage.openValue<Page[]>({
    name: 'documentPages',
    defaultValue: [],
  });

  get pages(): Page[] {
    return this.storedPages.get();
  }

  get remainingCount(): number {
    return MAX_PAGE_COUNT - this.pages.length;
  }

  async pickPages(replacedIndex?: number): Promise<void> {
    const sourceUris = await this.context.services
      .pickImages(replacedIndex === undefined ? this.remainingCount : 1)
      .catch(() => undefined);
    if (sourceUris) await this.addPages(sourceUris, replacedIndex);
    else this.problem.set('import_failed');
  }

  /** Compresses each temporary file into a page, and deletes it. */
  async addPages(sourceUris: string[], replacedIndex?: number): Promise<void> {
    this.problem.set(undefined);
    this.isImporting.set(true);
    for (const sourceUri of sourceUris) {
      await this.importPage(sourceUri, replacedIndex).catch(() => this.problem.set('import_failed'));
      this.deleteFile(sourceUri);
    }
    this.isImporting.set(false);
  }

  movePage(index: number, targetIndex: number): void {
    const pages = [...this.pages];
    pages.splice(targetIndex, 0, ...pages.splice(index, 1));
    this.setPages(pages);
  }

  removePage(index: number): void {
    this.problem.set(undefined);
    this.setPages(this.pages.filter((_page, pageIndex) => pageIndex !== index));
  }

  markUnclearPages(pageNumbers: number[]): void {
    this.setPages(this.pages.map(({ uri }, index) => ({ uri, isUnclear: pageNumbers.includes(index + 1) })));
  }

  clearPages(): void {
    this.problem.set(undefined);
    this.setPages([]);
  }

  /** Drops the pages whose files the system purged, and deletes the files that belong to no page. */
  synchronizeFiles(): void {
    const fileUris = this.context.services.pageImages.listImageUris();
    const pages = this.pages.filter(({ uri }) => fileUris.includes(uri));
    if (pages.length < this.pages.length) {
      this.problem.set('pages_lost');
      void this.storedPages.set(pages);
    }
    this.deleteUnusedFiles(fileUris);
  }

  deleteAllFiles(): void {
    for (const uri of this.context.services.pageImages.listImageUris()) this.deleteFile(uri);
  }

  private async importPage(sourceUri: string, replacedIndex?: number): Promise<void> {
    const replacedPage = this.pages[replacedIndex ?? -1];
    if (!replacedPage && this.remainingCount === 0) return this.problem.set('too_many_pages');
    const page = { uri: await this.context.services.pageImages.saveImage(sourceUri), isUnclear: false };
    this.setPages(
      replacedPage
        ? this.pages.map((other) => (other === replacedPage ? page : other))
        : [...this.pages, page],
    );
  }

  private setPages(pages: Page[]): void {
    const previousUris = this.pages.map(({ uri }) => uri);
    void this.storedPages.set(pages);
    this.deleteUnusedFiles(previousUris);
  }

  private deleteUnusedFiles(uris: string[]): void {
    for (const uri of uris) if (!this.pages.some((page) => page.uri === uri)) this.deleteFile(uri);
  }

  /** A file that cannot be deleted must not cost the user a page. */
  private deleteFile(uri: string): void {
    try {
      this.context.services.temporaryFiles.deleteFile(uri);
    } catch (error) {
      this.context.services.monitoring.reportError(error);
    }
  }
}
