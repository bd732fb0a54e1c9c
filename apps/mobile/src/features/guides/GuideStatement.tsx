import type { Guide, GuideItem } from '@legal-rights/content/guides';
import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from '../../runtime/hooks';
import { Icon, Row, SPACING, Text, TOUCH_TARGET_SIZE } from '../../ui';
import { CitationChips } from '../provisions/CitationChips';
import { collectCitations } from '../provisions/collectCitations';
import { ProvisionChangeStore } from '../provisions/ProvisionChangeStore';

interface Props {
  item: GuideItem;
  sources: Guide['sources'];
  variant?: 'body' | 'strong';
}

/** A tap on a legal statement opens its provision, or lists its provisions when there are several. */
export const GuideStatement = observer(function GuideStatement({
  item: { text, provisionIds },
  sources,
  variant,
}: Props): ReactElement {
  const navigation = useNavigation();
  const changes = useStore(ProvisionChangeStore);
  const [isExpanded, setIsExpanded] = useState(false);
  const citations = useMemo(() => collectCitations([{ provisionIds }], sources), [provisionIds, sources]);
  const changedCitation = citations.find((citation) => changes.isChanged(citation));
  const citation = changedCitation ?? citations[0];
  if (!citation) return <Text variant={variant}>{text}</Text>;

  const { actId, article, hash, label } = citation;
  const hasSeveral = citations.length > 1;
  const color = changedCitation ? 'cautionText' : 'primary';
  const expansionIcon = isExpanded ? 'chevron-up' : 'chevron-down';
  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={hasSeveral ? isExpanded : undefined}
        onPress={() =>
          hasSeveral ? setIsExpanded(!isExpanded) : navigation.navigate('Provision', { actId, article, hash })
        }
        style={({ pressed }) => [styles.statement, pressed && styles.pressed]}
      >
        <Text variant={variant}>{text}</Text>
        <Row gap="xs">
          {changedCitation && <Icon name="alert-outline" color={color} size={16} />}
          <Text variant="mono" color={color} style={styles.reference}>
            {changedCitation ? t`${label} · змінено` : label}
            {hasSeveral && `\u00a0+${citations.length - 1}`}
          </Text>
          <Icon name={hasSeveral ? expansionIcon : 'chevron-right'} color={color} size={16} />
        </Row>
      </Pressable>
      {isExpanded && <CitationChips citations={citations} />}
    </View>
  );
});

const styles = StyleSheet.create({
  statement: { minHeight: TOUCH_TARGET_SIZE, gap: SPACING.xs },
  reference: { flexShrink: 1 },
  pressed: { opacity: 0.7 },
});
