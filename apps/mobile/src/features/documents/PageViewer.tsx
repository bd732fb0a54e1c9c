import { t } from '@lingui/core/macro';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Column, IconButton, Row, Screen, Text } from '../../ui';

const ZOOM_SCALE = 2.5;

interface Props {
  uri: string;
  pageNumber: number;
  pageCount: number;
  onChangePage: (pageNumber: number) => void;
}

export function PageViewer({ uri, pageNumber, pageCount, onChangePage }: Props): ReactElement {
  const [isZoomed, setIsZoomed] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(3 / 4);
  const width = useWindowDimensions().width * (isZoomed ? ZOOM_SCALE : 1);
  const controls = (
    <Row>
      <IconButton
        icon="chevron-left"
        label={t`Попередня сторінка`}
        isDisabled={pageNumber === 1}
        onPress={() => onChangePage(pageNumber - 1)}
      />
      <Text variant="mono">{t`${pageNumber} з ${pageCount}`}</Text>
      <IconButton
        icon="chevron-right"
        label={t`Наступна сторінка`}
        isDisabled={pageNumber === pageCount}
        onPress={() => onChangePage(pageNumber + 1)}
      />
      <Column isFlexible />
      <IconButton
        icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        label={t`Збільшити`}
        isChecked={isZoomed}
        onPress={() => setIsZoomed(!isZoomed)}
      />
    </Row>
  );
  return (
    <Screen isScrollable={false} footer={controls}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <ScrollView horizontal tabIndex={0} style={styles.horizontalScroll}>
          <Image
            source={{ uri }}
            cachePolicy="none"
            allowDownscaling={false}
            accessibilityLabel={t`Фото сторінки ${pageNumber}`}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={{ width, height: width / aspectRatio }}
          />
        </ScrollView>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  horizontalScroll: { flexGrow: 0 },
});
