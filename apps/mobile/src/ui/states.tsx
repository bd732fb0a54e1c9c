import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Column } from './layout';
import { Text } from './Text';
import { SPACING, useColors } from './theme';

export function LoadingState(): ReactElement {
  return (
    <Column style={styles.state}>
      <ActivityIndicator size="large" color={useColors().primary} aria-label={t`Завантаження`} />
    </Column>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Column gap="xl" style={styles.state}>
      <Illustration icon={icon} />
      <Column gap="sm" style={styles.description}>
        <Text variant="heading" role="heading" style={styles.centered}>
          {title}
        </Text>
        <Text color="secondaryText" style={styles.centered}>
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

interface ErrorStateProps {
  message: string;
  isOffline?: boolean;
  onRetry: () => unknown;
}

export function ErrorState({ message, isOffline, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={isOffline ? t`Потрібен інтернет` : t`Не вдалося відкрити`}
      message={message}
      action={{ label: t`Спробувати ще раз`, icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  description: { alignSelf: 'stretch' },
  centered: { textAlign: 'center' },
});
