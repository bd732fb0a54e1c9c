import { Trans } from '@lingui/react/macro';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { Text } from '../../ui';
import { ProfileStore } from './ProfileStore';

export const QuotaCounter = observer(function QuotaCounter(): ReactElement | null {
  const { profile, isPro } = useStore(ProfileStore);
  if (!profile || isPro) return null;
  const { remaining, limit } = profile.quota;
  // The figures are emphasized because the letter "з" resembles the digit 3.
  return (
    <Text variant="secondary">
      <Trans>
        Залишилося{' '}
        <Text variant="strong" color="primary">
          {remaining}
        </Text>{' '}
        з{' '}
        <Text variant="strong" color="primary">
          {limit}
        </Text>{' '}
        цього місяця
      </Trans>
    </Text>
  );
});
