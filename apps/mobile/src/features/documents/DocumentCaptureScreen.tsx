import { MAX_PAGE_COUNT, PAGE_RETENTION_DAYS } from '@legal-rights/contracts/documents';
import { MAX_QUESTION_LENGTH } from '@legal-rights/contracts/questions';
import { t } from '@lingui/core/macro';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';
import { useIsOnline, useStore } from '../../runtime/hooks';
import { Button, Column, EmptyState, FolderCard, Screen, Sheet, Text, TextField } from '../../ui';
import { useOpenPaywall } from '../paywall/useOpenPaywall';
import { AddPageButtons } from './AddPageButtons';
import { AnalysisProgress } from './AnalysisProgress';
import { CaptureBanners } from './CaptureBanners';
import { DocumentUploadStore } from './DocumentUploadStore';
import { PageListStore } from './PageListStore';
import { PageRow } from './PageRow';

export const DocumentCaptureScreen = observer(function DocumentCaptureScreen(): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const openPaywall = useOpenPaywall();
  const upload = useStore(DocumentUploadStore);
  const { pages, remainingCount, isImporting } = useStore(PageListStore);
  const { question, readyConversationId } = upload.state;
  const pageCount = pages.length;

  useEffect(() => {
    if (!readyConversationId || !isFocused) return;
    navigation.dispatch(StackActions.replace('Chat', { conversationId: readyConversationId }));
    upload.dismissResult();
  }, [isFocused, navigation, readyConversationId, upload]);

  if (upload.isUploading.get() || upload.isAnalyzing || readyConversationId) {
    return (
      <Screen>
        <AnalysisProgress isUploading={upload.isUploading.get()} pages={pages} />
      </Screen>
    );
  }
  if (pageCount === 0) {
    return (
      <Screen footer={<AddPageButtons />}>
        <CaptureBanners />
        <EmptyState
          icon="camera-outline"
          title={t`Дізнайтеся, що підписуєте`}
          message={t`Повістка, постанова, протокол чи договір обсягом до ${MAX_PAGE_COUNT} сторінок. Пояснимо обов’язки, строки й ризиковані пункти.`}
        />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <Button
          icon="text-box-search-outline"
          label={t`Проаналізувати`}
          isDisabled={!isOnline || isImporting.get() || pages.some(({ isUnclear }) => isUnclear)}
          onPress={async () => openPaywall(await upload.uploadPages())}
        />
      }
    >
      <CaptureBanners />
      <Column gap="md">
        <FolderCard
          label={t`Сторінки`}
          isPadded={false}
          accessory={<Text variant="mono">{t`${pageCount} з ${MAX_PAGE_COUNT}`}</Text>}
        >
          <Sheet>
            {pages.map((page, index) => (
              <PageRow key={page.uri} page={page} index={index} pageCount={pageCount} />
            ))}
          </Sheet>
        </FolderCard>
        {remainingCount > 0 && <AddPageButtons />}
      </Column>
      <TextField
        multiline
        label={t`Запитання до документа (необов’язково)`}
        placeholder={t`Що вас турбує?`}
        maxLength={MAX_QUESTION_LENGTH}
        value={question}
        onChangeText={upload.setQuestion}
      />
      <Text variant="secondary">{t`Фото зберігаються зашифрованими. Ми видалимо їх через ${PAGE_RETENTION_DAYS} днів або разом із розмовою.`}</Text>
    </Screen>
  );
});
