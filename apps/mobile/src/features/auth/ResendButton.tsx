import type { CodeResponse } from '@legal-rights/contracts/auth';
import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ApiResult } from '../../api/apiResult';
import { useRequest } from '../../api/useRequest';
import { useServices, useShowNotice } from '../../runtime/hooks';
import { useInterval } from '../../runtime/useInterval';
import { Banner, Button, SPACING, Text } from '../../ui';

export interface ResendOptions {
  label: string;
  initialDelaySeconds: number;
  resendCode: () => Promise<ApiResult<CodeResponse>>;
}

export function ResendButton({ label, initialDelaySeconds, resendCode }: ResendOptions): ReactElement {
  const { getCurrentTime } = useServices();
  const showNotice = useShowNotice();
  const { runRequest, isPending, errorMessage } = useRequest();
  // Compared with the clock, because timers stop while the user reads the code in another app.
  const [nowMs, setNowMs] = useState(() => getCurrentTime().getTime());
  const [availableAtMs, setAvailableAtMs] = useState(nowMs + initialDelaySeconds * 1000);
  const remainingSeconds = Math.ceil((availableAtMs - nowMs) / 1000);
  const isWaiting = remainingSeconds > 0;
  useInterval(() => setNowMs(getCurrentTime().getTime()), 1000, isWaiting);

  function restartCountdown({ resendAfterSeconds }: CodeResponse): void {
    const sentAtMs = getCurrentTime().getTime();
    setNowMs(sentAtMs);
    setAvailableAtMs(sentAtMs + resendAfterSeconds * 1000);
    showNotice(t`Новий код надіслано`);
  }

  return (
    <>
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
      {isWaiting ? (
        <Text
          color="secondaryText"
          style={styles.countdown}
        >{t`${label} можна за ${remainingSeconds} с`}</Text>
      ) : (
        <Button
          variant="secondary"
          label={label}
          isLoading={isPending}
          onPress={() => runRequest(resendCode, restartCountdown)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ countdown: { textAlign: 'center', paddingVertical: SPACING.md } });
