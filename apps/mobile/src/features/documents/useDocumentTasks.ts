import { useEffect } from 'react';
import { useIsOnline, useRuntime, useStore } from '../../runtime/hooks';
import { useInterval } from '../../runtime/useInterval';
import { DocumentUploadStore } from './DocumentUploadStore';
import { PageListStore } from './PageListStore';

const STATUS_POLL_INTERVAL_MS = 1000;

/** Follows a running analysis on any screen, and deletes the page photos when their owner signs out. */
export function useDocumentTasks(): void {
  const { session } = useRuntime();
  const pageList = useStore(PageListStore);
  useInterval(useStore(DocumentUploadStore).checkStatus, STATUS_POLL_INTERVAL_MS, useIsOnline());
  useEffect(() => {
    pageList.synchronizeFiles();
    return () => {
      // An expired session keeps its phone number, and its data for the next sign-in.
      if (!session.get()) pageList.deleteAllFiles();
    };
  }, [pageList, session]);
}
