import type { Citation } from '@legal-rights/contracts/legislation';
import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from '../../runtime/hooks';
import { useRefresh } from '../../runtime/useRefresh';
import { Chip, Row, SPACING } from '../../ui';
import { getWordingKey } from './getWordingKey';
import { ProvisionChangeStore } from './ProvisionChangeStore';

/** Each chip opens the cited text, and is flagged once that provision has changed. */
export const CitationChips = observer(function CitationChips({
  citations,
}: {
  citations: readonly Citation[];
}): ReactElement {
  const navigation = useNavigation();
  const changes = useStore(ProvisionChangeStore);
  useRefresh(useCallback(() => changes.checkWordings(citations), [changes, citations]));
  return (
    <Row isWrapping style={styles.chips}>
      {citations.map((citation) => {
        const { actId, article, hash, paragraphIndexes, label } = citation;
        const isChanged = changes.isChanged(citation);
        return (
          <Chip
            key={getWordingKey(citation)}
            label={isChanged ? t`${label} · змінено` : label}
            icon={isChanged ? 'alert-outline' : 'book-open-outline'}
            tone={isChanged ? 'caution' : 'primary'}
            onPress={() => navigation.navigate('Provision', { actId, article, hash, paragraphIndexes })}
          />
        );
      })}
    </Row>
  );
});

const styles = StyleSheet.create({ chips: { columnGap: SPACING.sm } });
