import type { Category } from '@legal-rights/contracts/category';
import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SheetRow } from '../../ui';

export function FindLawyerRow({ category }: { category?: Category }): ReactElement {
  const navigation = useNavigation();
  return (
    <SheetRow
      icon="account-tie-outline"
      title={t`Знайти юриста`}
      onPress={() => navigation.navigate('LawyerSearch', category && { category })}
    />
  );
}
