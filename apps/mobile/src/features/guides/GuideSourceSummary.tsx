import type { GuideSource } from '@legal-rights/content/guides';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../runtime/hooks';
import { Banner, LoadingState, Screen, Text } from '../../ui';
import { formatEdition } from '../provisions/formatEdition';
import { OfficialLinkButton } from '../provisions/OfficialLinkButton';
import { RuleSummaries } from '../provisions/RuleSummaries';

interface Props {
  source: GuideSource;
  hasFailed: boolean;
  onRetry: () => unknown;
}

function OfficialTextStatus({ hasFailed, onRetry }: Omit<Props, 'source'>): ReactElement {
  if (!useIsOnline()) return <Banner message={t`Офіційний текст з’явиться тут, щойно буде інтернет.`} />;
  if (!hasFailed) return <LoadingState />;
  return (
    <Banner
      message={t`Офіційний текст не завантажився. Прочитайте його за посиланням нижче.`}
      action={{ label: t`Спробувати ще раз`, onPress: onRetry }}
    />
  );
}

/** Shown for a provision that a guide cites, until its official text has been downloaded. */
export function GuideSourceSummary({ source: { citation, summary }, ...statusProps }: Props): ReactElement {
  return (
    <Screen
      footer={
        <>
          <Text variant="mono">{formatEdition(citation.editionDate)}</Text>
          <OfficialLinkButton url={citation.url} />
        </>
      }
    >
      <Text variant="secondary">{citation.act}</Text>
      <RuleSummaries rules={[{ summary, paragraphIndexes: [] }]} citedIndexes={[]} />
      <OfficialTextStatus {...statusProps} />
    </Screen>
  );
}
