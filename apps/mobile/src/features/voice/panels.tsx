import { MAX_RECORDING_SECONDS } from '@legal-rights/contracts/transcription';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, Column, Icon, RADIUS, Row, SPACING, Text, useColors } from '../../ui';

const WARNING_SECONDS = 15;
const METER_HEIGHT = 56;
const BAR_WIDTH = 4;

function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

interface RecordingPanelProps {
  durationMs: number;
  /** Recent input levels from 0 to 1, oldest first. */
  levels: number[];
  onCancel: () => unknown;
  onFinish: () => unknown;
}

export function RecordingPanel({
  durationMs,
  levels,
  onCancel,
  onFinish,
}: RecordingPanelProps): ReactElement {
  const backgroundColor = useColors().primary;
  const seconds = Math.floor(durationMs / 1000);
  const isNearLimit = seconds >= MAX_RECORDING_SECONDS - WARNING_SECONDS;
  return (
    <Column gap="md">
      <Row gap="sm" isWrapping>
        <Icon name="microphone" size={20} />
        <Text variant="strong" aria-live="polite" style={styles.growing}>
          {isNearLimit ? t`Час спливає` : t`Говоріть`}
        </Text>
        <Text variant="mono" role="timer" color={isNearLimit ? 'cautionText' : 'text'}>
          {formatDuration(seconds)} / {formatDuration(MAX_RECORDING_SECONDS)}
        </Text>
      </Row>
      <Row role="img" aria-label={t`Рівень звуку`} style={styles.meter}>
        {levels.map((level, index) => (
          <View key={index} style={[styles.bar, { backgroundColor, height: level * METER_HEIGHT }]} />
        ))}
      </Row>
      <Row gap="sm" isWrapping>
        <Button variant="text" label={t`Скасувати`} onPress={onCancel} />
        <Column style={styles.growing}>
          <Button icon="check" label={t`Готово`} onPress={onFinish} />
        </Column>
      </Row>
    </Column>
  );
}

export function TranscriptionPanel({ onCancel }: { onCancel: () => unknown }): ReactElement {
  return (
    <Column gap="md">
      <Row gap="md" style={styles.progress}>
        <ActivityIndicator aria-hidden color={useColors().primary} />
        <Text variant="strong" aria-live="polite" style={styles.shrinking}>{t`Розпізнаємо запис…`}</Text>
      </Row>
      {/* Left-aligned, so that a double tap on the finish button does not cancel. */}
      <Row>
        <Button variant="text" label={t`Скасувати`} onPress={onCancel} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  shrinking: { flexShrink: 1 },
  meter: { height: METER_HEIGHT, justifyContent: 'space-between' },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: RADIUS },
  progress: { minHeight: METER_HEIGHT + SPACING.xl + SPACING.md, justifyContent: 'center' },
});
