import { POLICIES } from '@legal-rights/content/policies';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Sheet, SheetRow } from '../../ui';

/** The policies that a user accepts by signing in or subscribing. */
export function AgreementLinks(): ReactElement {
  const navigation = useNavigation();
  return (
    <Sheet>
      {(['terms', 'privacy'] as const).map((policyId) => (
        <SheetRow
          key={policyId}
          title={POLICIES[policyId].title}
          onPress={() => navigation.navigate('Policy', { policyId })}
        />
      ))}
    </Sheet>
  );
}
