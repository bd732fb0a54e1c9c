import { POLICIES, type PolicyId } from '@legal-rights/content/policies';
import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Section, Sheet, SheetRow, type IconName } from '../../ui';

const POLICY_ICONS: [PolicyId, IconName][] = [
  ['disclaimer', 'information-outline'],
  ['privacy', 'shield-lock-outline'],
  ['terms', 'file-document-outline'],
];

export function AboutSection(): ReactElement {
  const navigation = useNavigation();
  return (
    <Section title={t`Про застосунок`}>
      <Sheet>
        <SheetRow
          icon="book-open-page-variant-outline"
          title={t`Джерела`}
          onPress={() => navigation.navigate('Sources')}
        />
        {POLICY_ICONS.map(([policyId, icon]) => (
          <SheetRow
            key={policyId}
            icon={icon}
            title={POLICIES[policyId].title}
            onPress={() => navigation.navigate('Policy', { policyId })}
          />
        ))}
      </Sheet>
    </Section>
  );
}
