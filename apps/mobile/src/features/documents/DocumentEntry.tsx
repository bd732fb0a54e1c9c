import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { SheetRow } from '../../ui';
import { ProBadge } from '../paywall/ProBadge';
import { ProfileStore } from '../profile/ProfileStore';
import { DocumentUploadStore } from './DocumentUploadStore';
import { PageListStore, type Page } from './PageListStore';

function describeProgress(upload: DocumentUploadStore, pages: Page[]): string | undefined {
  if (upload.state.readyConversationId) return t`Аналіз готовий. Натисніть, щоб відкрити`;
  if (upload.isAnalyzing || upload.isUploading.get()) return t`Аналізуємо ваш документ…`;
  if (pages.some(({ isUnclear }) => isUnclear)) return t`Потрібно перезняти сторінку`;
  return pages.length > 0 ? t`Є сторінки, які ще не проаналізовано` : undefined;
}

export const DocumentEntry = observer(function DocumentEntry(): ReactElement {
  const navigation = useNavigation();
  const progress = describeProgress(useStore(DocumentUploadStore), useStore(PageListStore).pages);
  const isLocked = useStore(ProfileStore).profile?.plan === 'free' && !progress;
  return (
    <SheetRow
      icon="text-box-search-outline"
      title={t`Перевірити документ`}
      description={progress ?? t`За фото, перш ніж підписувати`}
      trailing={isLocked ? <ProBadge /> : undefined}
      onPress={() =>
        isLocked
          ? navigation.navigate('Paywall', { reason: 'document_locked' })
          : navigation.navigate('DocumentCapture')
      }
    />
  );
});
