import { PAGE_RETENTION_DAYS, type DocumentPage } from '@legal-rights/contracts/documents';
import { t } from '@lingui/core/macro';
import type { StaticScreenProps } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { hasErrorCode, type ApiResult } from '../../api/apiResult';
import { RequestFallback } from '../../api/RequestFallback';
import { useRuntime } from '../../runtime/hooks';
import { useScreenRefresh } from '../../runtime/useRefresh';
import { EmptyState, Screen } from '../../ui';
import { PageViewer } from './PageViewer';

/** The images stay in memory only. */
export function StoredPagesScreen({ route }: StaticScreenProps<{ documentId: string }>): ReactElement {
  const { api } = useRuntime();
  const { documentId } = route.params;
  const [pageNumber, setPageNumber] = useState(1);
  const [results, setResults] = useState<Partial<Record<number, ApiResult<DocumentPage>>>>({});
  const result = results[pageNumber];
  const loadPage = useCallback(async () => {
    const pageResult = await api.request<DocumentPage>('GET /documents/:id/page', {
      id: documentId,
      query: { pageNumber },
    });
    setResults((previousResults) => ({ ...previousResults, [pageNumber]: pageResult }));
  }, [api, documentId, pageNumber]);
  useScreenRefresh(result?.ok ? undefined : loadPage);

  if (result?.ok)
    return (
      <PageViewer
        uri={result.data.dataUrl}
        pageNumber={pageNumber}
        pageCount={result.data.pageCount}
        onChangePage={setPageNumber}
      />
    );
  return (
    <Screen>
      {result && hasErrorCode(result, 'not_found') ? (
        <EmptyState
          icon="image-off-outline"
          title={t`Фото вже видалено`}
          message={t`Ми зберігаємо фото лише ${PAGE_RETENTION_DAYS} днів. Аналіз залишається в розмові.`}
        />
      ) : (
        <RequestFallback failure={result?.failure} onRetry={loadPage} />
      )}
    </Screen>
  );
}
