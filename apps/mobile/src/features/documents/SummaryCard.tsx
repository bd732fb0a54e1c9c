import type { DocumentAnalysis } from '@legal-rights/contracts/documents';
import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner, Button, FolderCard, Text } from '../../ui';

export function SummaryCard({
  analysis,
  documentId,
}: {
  analysis: DocumentAnalysis;
  documentId?: string | null;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <FolderCard label={t`Коротко`} accessory={<Text variant="mono">{t`Аналіз ШІ`}</Text>}>
      <Text variant="heading" role="heading">
        {analysis.title}
      </Text>
      <Text selectable>{analysis.summary}</Text>
      {analysis.notices.length > 0 && <Banner tone="caution" message={analysis.notices.join(' ')} />}
      {documentId ? (
        <Button
          variant="text"
          icon="image-outline"
          label={t`Переглянути фото`}
          onPress={() => navigation.navigate('StoredPages', { documentId })}
        />
      ) : null}
    </FolderCard>
  );
}
