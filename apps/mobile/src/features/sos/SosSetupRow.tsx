import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { SheetRow } from '../../ui';
import { SosSettingsStore } from './SosSettingsStore';

export const SosSetupRow = observer(function SosSetupRow(): ReactElement {
  const navigation = useNavigation();
  const names = useStore(SosSettingsStore).contacts.map((contact) => contact.name);
  return (
    <SheetRow
      icon="map-marker-radius-outline"
      title={t`Налаштування SOS`}
      description={names.join(', ') || t`Додайте довірену людину`}
      onPress={() => navigation.navigate('SosSetup')}
    />
  );
});
