import { MAX_PAGE_COUNT } from '@legal-rights/contracts/documents';
import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewfinderHandle } from '../../device/camera';
import { useServices, useShowNotice, useStore } from '../../runtime/hooks';
import { Button, Column, DARK_COLORS, IconButton, RADIUS, Row, Screen, SPACING, Text } from '../../ui';
import { PageListStore } from './PageListStore';

interface Props {
  replacedIndex: number | undefined;
  onPickPages: () => void;
  onError: () => void;
}

/** Stays open for the next page, until the document is full or one page has been retaken. */
export const CameraPanel = observer(function CameraPanel({
  replacedIndex,
  onPickPages,
  onError,
}: Props): ReactElement {
  const navigation = useNavigation();
  const showNotice = useShowNotice();
  const { Viewfinder } = useServices().camera;
  const pageList = useStore(PageListStore);
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const pageCount = pageList.pages.length;
  const pageNumber = Math.min((replacedIndex ?? pageCount) + 1, MAX_PAGE_COUNT);

  async function capturePage(): Promise<void> {
    setIsCapturing(true);
    const uri = await viewfinderRef.current?.takePicture().catch(() => undefined);
    if (uri) await pageList.addPages([uri], replacedIndex);
    setIsCapturing(false);
    if (!uri || pageList.problem.get()) showNotice(t`Не вдалося зробити фото. Спробуйте ще раз.`);
    else if ((replacedIndex !== undefined || pageList.remainingCount === 0) && navigation.isFocused())
      navigation.goBack();
  }

  const controls = (
    <Row gap="sm">
      <IconButton
        icon="image-outline"
        label={t`Вибрати з галереї`}
        isDisabled={isCapturing}
        onPress={onPickPages}
      />
      <Column isFlexible>
        <Button
          label={t`Зняти сторінку ${pageNumber}`}
          isDisabled={!isReady}
          isLoading={isCapturing}
          onPress={capturePage}
        />
      </Column>
      <IconButton
        icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
        label={t`Ліхтарик`}
        isChecked={isTorchOn}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </Row>
  );
  return (
    <Screen isScrollable={false} footer={controls}>
      <Column isFlexible gap="md" style={styles.content}>
        <View style={styles.viewfinder}>
          <Viewfinder
            ref={viewfinderRef}
            isTorchOn={isTorchOn}
            onReady={() => setIsReady(true)}
            onError={onError}
          />
          <View style={styles.frame} />
        </View>
        <Row gap="md">
          <Column isFlexible>
            <Text variant="secondary">{t`Тримайте телефон рівно над аркушем, щоб увесь текст був у рамці.`}</Text>
          </Column>
          {pageCount > 0 && replacedIndex === undefined && (
            <Button
              variant="secondary"
              icon="check"
              label={t`Готово (${pageCount})`}
              isDisabled={isCapturing}
              onPress={() => navigation.goBack()}
            />
          )}
        </Row>
      </Column>
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  viewfinder: { flex: 1, borderRadius: RADIUS, overflow: 'hidden', backgroundColor: DARK_COLORS.background },
  frame: {
    flex: 1,
    margin: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS,
    borderColor: DARK_COLORS.primary,
    pointerEvents: 'none',
  },
});
