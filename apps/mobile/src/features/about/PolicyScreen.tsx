import { POLICIES, type PolicyId } from '@legal-rights/content/policies';
import { t } from '@lingui/core/macro';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatDate } from '../../i18n/formatDate';
import { useScreenTitle } from '../../navigation/useScreenTitle';
import { Column, FolderCard, Screen, Section, Text } from '../../ui';

export function PolicyScreen({ route }: StaticScreenProps<{ policyId: PolicyId }>): ReactElement {
  const { title, updatedOn, sections } = POLICIES[route.params.policyId];
  const date = formatDate(updatedOn);
  useScreenTitle(title);
  return (
    <Screen>
      <FolderCard label={t`Оновлено ${date}`}>
        <Column gap="xl">
          {sections.map(({ heading, paragraphs }) => (
            <Section key={heading} title={heading}>
              {paragraphs.map((paragraph) => (
                <Text key={paragraph} selectable>
                  {paragraph}
                </Text>
              ))}
            </Section>
          ))}
        </Column>
      </FolderCard>
    </Screen>
  );
}
