import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { RequestFallback } from '../../api/RequestFallback';
import { formatDate, formatDayAndMonth } from '../../i18n/formatDate';
import { useStore } from '../../runtime/hooks';
import { Button, Column, FolderCard, Text } from '../../ui';
import { SubscriptionDetails } from '../paywall/SubscriptionDetails';
import { ProfileStore } from './ProfileStore';

export const PlanCard = observer(function PlanCard(): ReactElement {
  const navigation = useNavigation();
  const { profile, isPro, refreshFailure, refresh } = useStore(ProfileStore);
  if (!profile) return <RequestFallback failure={refreshFailure.get()} onRetry={refresh} />;

  const { remaining, limit, resetsAt } = profile.quota;
  const resetDate = formatDayAndMonth(resetsAt);
  const expiryDate = profile.proExpiresAt && formatDate(profile.proExpiresAt);
  return (
    <FolderCard label={t`Ваш план`}>
      <Column gap="xs">
        <Text variant="title">{isPro ? t`PRO` : t`Безкоштовний`}</Text>
        <Text color="secondaryText">
          {isPro
            ? t`Запитання без ліміту, голосом і за фото документа.`
            : t`Залишилося запитань: ${remaining} з ${limit}. Лічильник оновиться ${resetDate}.`}
        </Text>
        {isPro && expiryDate ? <Text variant="mono">{t`Діє до ${expiryDate}`}</Text> : null}
      </Column>
      {!isPro && <Button label={t`Дізнатися про PRO`} onPress={() => navigation.navigate('Paywall')} />}
      <SubscriptionDetails />
    </FolderCard>
  );
});
