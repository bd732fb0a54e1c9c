import { t } from '@lingui/core/macro';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { Text } from '../../ui';
import { ProfileStore } from './ProfileStore';

export const QuotaCounter = observer(function QuotaCounter(): ReactElement | null {
  const { profile, isPro } = useStore(ProfileStore);
  if (!profile) return null;
  const { remaining, limit } = profile.quota;
  return <Text variant="mono">{isPro ? t`PRO` : t`Залишилося ${remaining} з ${limit} цього місяця`}</Text>;
});
