import { formatPractice, formatSpecialisations } from '@legal-rights/content/lawyers';
import type { Lawyer } from '@legal-rights/contracts/lawyers';
import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Column, Row, SPACING, Text } from '../../ui';
import { LawyerPhoto } from './LawyerPhoto';

export const LawyerRow = memo(function LawyerRow({ lawyer }: { lawyer: Lawyer }): ReactElement {
  const navigation = useNavigation();
  const { city } = lawyer;
  return (
    <TouchableRipple role="button" onPress={() => navigation.navigate('Lawyer', { lawyerId: lawyer.id })}>
      <Row gap="md" align="flex-start" style={styles.row}>
        <LawyerPhoto lawyer={lawyer} size={72} />
        <Column isFlexible>
          <Text variant="strong">{lawyer.fullName}</Text>
          <Text variant="secondary" color="text">
            {formatSpecialisations(lawyer.categories)}
          </Text>
          <Text variant="secondary">{lawyer.onlineConsult ? t`${city} або онлайн` : city}</Text>
          <Text variant="mono" color="primary" style={styles.practice}>
            {formatPractice(lawyer.yearsPractice)}
          </Text>
        </Column>
      </Row>
    </TouchableRipple>
  );
});

const styles = StyleSheet.create({ row: { padding: SPACING.lg }, practice: { marginTop: SPACING.xs } });
