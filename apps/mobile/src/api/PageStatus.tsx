import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, LoadingState, SPACING } from '../ui';
import type { ApiFailure } from './apiResult';
import { getFailureMessage } from './errorMessages';

interface Props {
  isLoading: boolean;
  failure: ApiFailure | undefined;
  onRetry: () => unknown;
}

/** The end of a paginated list. A connection failure is left to the screen's offline banner. */
export function PageStatus({ isLoading, failure, onRetry }: Props): ReactElement | null {
  if (isLoading) return <LoadingState />;
  if (!failure || failure.kind === 'offline') return null;
  return (
    <View style={styles.failure}>
      <Banner
        tone="danger"
        message={getFailureMessage(failure)}
        action={{ label: t`Оновити`, onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ failure: { paddingVertical: SPACING.md } });
