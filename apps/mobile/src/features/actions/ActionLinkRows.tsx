import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SheetRow } from '../../ui';

export function ActionLinkRows(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <SheetRow
        icon="calendar-clock-outline"
        title={t`Калькулятор строків`}
        description={t`Останній день і нагадування`}
        onPress={() => navigation.navigate('Deadlines')}
      />
      <SheetRow
        icon="file-document-edit-outline"
        title={t`Заяви і скарги`}
        description={t`Документ із ваших відповідей`}
        onPress={() => navigation.navigate('Drafts')}
      />
    </>
  );
}
