import { t } from '@lingui/core/macro';
import type { StackScreens } from '../../navigation/screenConfig';
import { DocumentCameraScreen } from './DocumentCameraScreen';
import { DocumentCaptureScreen } from './DocumentCaptureScreen';
import { PagePreviewScreen } from './PagePreviewScreen';
import { StoredPagesScreen } from './StoredPagesScreen';

export const documentScreens = {
  DocumentCapture: {
    screen: DocumentCaptureScreen,
    linking: 'documents',
    options: () => ({ title: t`Аналіз документа` }),
  },
  DocumentCamera: {
    screen: DocumentCameraScreen,
    linking: { path: 'documents/camera', parse: { replacedIndex: Number } },
    options: () => ({ title: t`Фото сторінки` }),
  },
  PagePreview: {
    screen: PagePreviewScreen,
    linking: { path: 'documents/preview/:pageNumber', parse: { pageNumber: Number } },
    options: () => ({ title: t`Перегляд` }),
  },
  StoredPages: {
    screen: StoredPagesScreen,
    linking: 'documents/:documentId/pages',
    options: () => ({ title: t`Фото документа` }),
  },
} satisfies StackScreens;
