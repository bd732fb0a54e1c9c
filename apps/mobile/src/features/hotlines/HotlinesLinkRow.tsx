import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SheetRow } from '../../ui';

export function HotlinesLinkRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <SheetRow
      icon="phone-outline"
      title={t`Гарячі лінії`}
      description={t`Безоплатний юрист, поліція`}
      onPress={() => navigation.navigate('Hotlines')}
    />
  );
}
