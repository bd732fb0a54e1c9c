import { t } from '@lingui/core/macro';
import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/errorMessages';
import { formatDayAndMonth } from '../../i18n/formatDate';
import { useStore } from '../../runtime/hooks';
import { Column, FolderCard, Screen, Section, Sheet, SheetRow, Text } from '../../ui';
import { HotlineRow } from '../hotlines/HotlineRow';
import { ProfileStore } from '../profile/ProfileStore';
import { QuotaCounter } from '../profile/QuotaCounter';
import type { PaywallReason } from './paywallReason';

type Params = {
  reason?: PaywallReason;
  /** Key in `QuestionDraftStore` of the question that could not be sent. */
  draftKey?: string;
};

export const PaywallScreen = observer(function PaywallScreen({
  route,
}: StaticScreenProps<Params | undefined>): ReactElement {
  const { profile } = useStore(ProfileStore);
  const reason = route.params?.reason;
  const resetDate = profile && formatDayAndMonth(profile.quota.resetsAt);
  return (
    <Screen>
      {reason && (
        <Column gap="sm">
          <Text variant="title">{getErrorMessage(reason)}</Text>
          {reason === 'quota_exhausted' && resetDate !== null && (
            <>
              <Text color="secondaryText">{t`Ваше запитання збережено. Лічильник оновиться ${resetDate}.`}</Text>
              <QuotaCounter />
            </>
          )}
        </Column>
      )}
      <FolderCard label={t`Що дає PRO`} isPadded={false}>
        <Sheet>
          <SheetRow
            icon="infinity"
            title={t`Запитання без ліміту`}
            description={t`Уточнюйте, доки все не стане зрозуміло`}
          />
          <SheetRow
            icon="file-search-outline"
            title={t`Аналіз документів`}
            description={t`Дізнайтеся, що підписуєте`}
          />
          <SheetRow
            icon="microphone-outline"
            title={t`Запитання голосом`}
            description={t`Коли ніколи друкувати`}
          />
        </Sheet>
      </FolderCard>
      <Section title={t`Допомога без оплати`}>
        <Sheet>
          <HotlineRow hotlineId="legal_aid" />
        </Sheet>
      </Section>
    </Screen>
  );
});
