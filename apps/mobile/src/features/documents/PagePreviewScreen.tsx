import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { PageListStore } from './PageListStore';
import { PageViewer } from './PageViewer';

export const PagePreviewScreen = observer(function PagePreviewScreen({
  route,
}: StaticScreenProps<{ pageNumber: number }>): ReactElement | null {
  const { pages } = useStore(PageListStore);
  const [pageNumber, setPageNumber] = useState(route.params.pageNumber);
  const page = pages[pageNumber - 1];
  return page ? (
    <PageViewer
      uri={page.uri}
      pageNumber={pageNumber}
      pageCount={pages.length}
      onChangePage={setPageNumber}
    />
  ) : null;
});
