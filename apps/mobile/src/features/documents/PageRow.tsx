import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useStore } from '../../runtime/hooks';
import { Column, Divider, IconButton, Row, SPACING, Text } from '../../ui';
import { PageListStore, type Page } from './PageListStore';
import { PageThumbnail } from './PageThumbnail';

interface Props {
  page: Page;
  index: number;
  pageCount: number;
}

export function PageRow({ page, index, pageCount }: Props): ReactElement {
  const navigation = useNavigation();
  const pageList = useStore(PageListStore);
  const pageNumber = index + 1;
  return (
    <>
      <Divider />
      <Row gap="sm" style={styles.row}>
        <TouchableRipple
          role="button"
          aria-label={t`Переглянути сторінку ${pageNumber}`}
          onPress={() => navigation.navigate('PagePreview', { pageNumber })}
        >
          <PageThumbnail page={page} />
        </TouchableRipple>
        <Column isFlexible gap="xs">
          <Text variant="strong" color={page.isUnclear ? 'dangerText' : 'text'} style={styles.title}>
            {page.isUnclear ? t`Сторінка ${pageNumber} · нечітка` : t`Сторінка ${pageNumber}`}
          </Text>
          <Row>
            <IconButton
              icon="camera-retake-outline"
              label={t`Перезняти сторінку ${pageNumber}`}
              isFilled={page.isUnclear}
              onPress={() => navigation.navigate('DocumentCamera', { replacedIndex: index })}
            />
            <IconButton
              icon="arrow-up"
              label={t`Перемістити сторінку ${pageNumber} вище`}
              isDisabled={index === 0}
              onPress={() => pageList.movePage(index, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={t`Перемістити сторінку ${pageNumber} нижче`}
              isDisabled={pageNumber === pageCount}
              onPress={() => pageList.movePage(index, index + 1)}
            />
            <Column isFlexible />
            <IconButton
              icon="delete-outline"
              color="secondaryText"
              label={t`Видалити сторінку ${pageNumber}`}
              onPress={() => pageList.removePage(index)}
            />
          </Row>
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.md },
  title: { paddingLeft: SPACING.md },
});
