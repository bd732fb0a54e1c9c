import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Column, FolderCard, Icon, Row, Text, useColors } from '../../ui';
import type { Page } from './PageListStore';
import { PageThumbnail } from './PageThumbnail';

export function AnalysisProgress({
  isUploading,
  pages,
}: {
  isUploading: boolean;
  pages: Page[];
}): ReactElement {
  const colors = useColors();
  const currentIndex = isUploading ? 0 : 1;
  const steps = [t`Надсилаємо сторінки`, t`Читаємо текст і звіряємо із законом`, t`Показуємо результат`];
  return (
    <FolderCard label={t`Аналіз триває`}>
      <Row gap="sm" isWrapping>
        {pages.map((page) => (
          <PageThumbnail key={page.uri} page={page} />
        ))}
      </Row>
      {steps.map((step, index) => (
        <Row key={step} gap="md">
          {index === currentIndex ? (
            <ActivityIndicator aria-label={step} color={colors.primary} style={styles.indicator} />
          ) : (
            <Icon
              name={index < currentIndex ? 'check-circle' : 'circle-outline'}
              color={index < currentIndex ? 'primary' : 'outline'}
            />
          )}
          <Column isFlexible>
            <Text
              variant={index === currentIndex ? 'strong' : 'body'}
              color={index > currentIndex ? 'secondaryText' : 'text'}
            >
              {step}
            </Text>
          </Column>
        </Row>
      ))}
      <Text variant="secondary" aria-live="polite">
        {isUploading
          ? t`Не закривайте застосунок, доки сторінки надсилаються.`
          : t`Можна закрити застосунок: результат чекатиме в розмовах.`}
      </Text>
    </FolderCard>
  );
}

const styles = StyleSheet.create({ indicator: { width: 24, height: 24 } });
