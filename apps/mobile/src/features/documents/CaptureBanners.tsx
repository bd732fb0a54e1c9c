import { MAX_PAGE_COUNT } from '@legal-rights/contracts/documents';
import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { getErrorMessage, getFailureMessage } from '../../api/errorMessages';
import { useStore } from '../../runtime/hooks';
import { Banner } from '../../ui';
import { DocumentUploadStore } from './DocumentUploadStore';
import { PageListStore, type PageProblem } from './PageListStore';

const PROBLEM_MESSAGES: Record<PageProblem, MessageDescriptor> = {
  import_failed: msg`Не вдалося відкрити фото. Виберіть інше або сфотографуйте сторінку.`,
  too_many_pages: msg`За один раз можна проаналізувати ${MAX_PAGE_COUNT} сторінок. Решту надішліть окремо.`,
  pages_lost: msg`Телефон видалив тимчасові фото. Додайте сторінки, яких бракує.`,
};

export const CaptureBanners = observer(function CaptureBanners(): ReactElement {
  const pageList = useStore(PageListStore);
  const { failure } = useStore(DocumentUploadStore).state;
  const problem = pageList.problem.get();
  const unclearPageNumbers = pageList.pages.flatMap(({ isUnclear }, index) => (isUnclear ? index + 1 : []));
  const pageNumbers = unclearPageNumbers.join(', ');
  return (
    <>
      {unclearPageNumbers.length > 0 && (
        <Banner
          tone="danger"
          title={
            unclearPageNumbers.length === 1
              ? t`Сторінку ${pageNumbers} не вдалося прочитати`
              : t`Сторінки ${pageNumbers} не вдалося прочитати`
          }
          message={getErrorMessage('photo_unclear')}
        />
      )}
      {failure && pageList.pages.length > 0 && (
        <Banner
          tone="danger"
          title={t`Не вийшло, але сторінки збережено`}
          message={getFailureMessage(failure)}
        />
      )}
      {problem && <Banner tone="caution" message={i18n._(PROBLEM_MESSAGES[problem])} />}
    </>
  );
});
