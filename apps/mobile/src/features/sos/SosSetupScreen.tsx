import { t } from '@lingui/core/macro';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { Banner, Column, Screen, Sheet, SheetRow, Text } from '../../ui';
import { HotlineRow } from '../hotlines/HotlineRow';
import { ContactList } from './ContactList';
import { LocationStatusBanner } from './LocationStatusBanner';
import { SosSettingsStore } from './SosSettingsStore';
import { TemplateEditor } from './TemplateEditor';
import { TestMessageButton } from './TestMessageButton';
import { useLocationStatus } from './useLocationStatus';

type Params = {
  /** Set when the SOS button led here, because there is no contact yet. */
  isEmergency?: boolean;
};

export const SosSetupScreen = observer(function SosSetupScreen({
  route,
}: StaticScreenProps<Params | undefined>): ReactElement {
  const navigation = useNavigation();
  const hasContact = useStore(SosSettingsStore).contacts.length > 0;
  const locationStatus = useLocationStatus();

  function requestLocation(): void {
    if (locationStatus.status === 'requestable') void locationStatus.requestPermission();
  }

  return (
    <Screen>
      {route.params?.isEmergency && !hasContact ? (
        <Column gap="sm">
          <Banner
            tone="danger"
            title={t`Ще немає кому надіслати SOS`}
            message={t`Якщо ви в небезпеці, подзвоніть. Або додайте довірену людину нижче.`}
          />
          <Sheet>
            <HotlineRow hotlineId="emergency" />
            <HotlineRow hotlineId="legal_aid" />
          </Sheet>
        </Column>
      ) : (
        <Text color="secondaryText">{t`Кнопка SOS відкриває SMS із вашим місцем для довірених людей. Вам лишається натиснути «Надіслати». Це не виклик екстреної служби.`}</Text>
      )}
      <ContactList onAdded={requestLocation} />
      <LocationStatusBanner {...locationStatus} />
      <TemplateEditor />
      {hasContact && <TestMessageButton />}
      <Sheet>
        <SheetRow icon="history" title={t`Журнал SOS`} onPress={() => navigation.navigate('SosEvents')} />
      </Sheet>
      <Text variant="secondary">{t`Контакти, координати й журнал зберігаються лише на цьому телефоні. SMS оплачується за вашим тарифом.`}</Text>
    </Screen>
  );
});
