import { formatNumericDate } from '@legal-rights/content/dates';
import type { DocumentAnalysis } from '@legal-rights/contracts/documents';
import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  Banner,
  Column,
  FolderCard,
  Icon,
  IconButton,
  Row,
  Text,
  type ColorName,
  type IconName,
} from '../../ui';
import { useToday } from '../actions/useToday';

function Highlight({ icon, color, text }: { icon: IconName; color: ColorName; text: string }): ReactElement {
  return (
    <Row gap="sm">
      <Icon name={icon} color={color} size={20} />
      <Column isFlexible>
        <Text variant="strong" color={color}>
          {text}
        </Text>
      </Column>
    </Row>
  );
}

export function SummaryCard({
  analysis,
  documentId,
}: {
  analysis: DocumentAnalysis;
  documentId?: string | null;
}): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const riskCount = analysis.riskyClauses.length;
  const nextDate = analysis.deadlines.find(({ date = '' }) => date >= today)?.date;
  const nextDateText = nextDate && formatNumericDate(nextDate);
  return (
    <FolderCard label={t`Коротко`} accessory={<Text variant="mono">{t`Аналіз ШІ`}</Text>}>
      <Row gap="sm">
        <Column isFlexible>
          <Text variant="heading" role="heading">
            {analysis.title}
          </Text>
        </Column>
        {documentId ? (
          <IconButton
            icon="image-outline"
            label={t`Переглянути фото`}
            onPress={() => navigation.navigate('StoredPages', { documentId })}
          />
        ) : null}
      </Row>
      {nextDateText !== undefined && (
        <Highlight
          icon="calendar-clock-outline"
          color="cautionText"
          text={t`Найближча дата: ${nextDateText}`}
        />
      )}
      {riskCount > 0 && (
        <Highlight
          icon="alert-circle-outline"
          color="dangerText"
          text={plural(riskCount, {
            one: '# ризикований пункт',
            few: '# ризиковані пункти',
            other: '# ризикованих пунктів',
          })}
        />
      )}
      <Text selectable>{analysis.summary}</Text>
      {analysis.notices.length > 0 && <Banner tone="caution" message={analysis.notices.join(' ')} />}
    </FolderCard>
  );
}
