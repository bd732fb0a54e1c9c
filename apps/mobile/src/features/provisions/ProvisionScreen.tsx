import { getActUrl } from '@legal-rights/content/acts';
import { findGuideSource } from '@legal-rights/content/guides';
import { createProvisionId } from '@legal-rights/content/sources';
import type { ProvisionQuery } from '@legal-rights/contracts/legislation';
import { t } from '@lingui/core/macro';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getErrorCode } from '../../api/apiResult';
import { RequestFallback } from '../../api/RequestFallback';
import { useScreenTitle } from '../../navigation/useScreenTitle';
import { EmptyState, LoadingState, Screen } from '../../ui';
import { GuideSourceSummary } from '../guides/GuideSourceSummary';
import { getWordingKey } from './getWordingKey';
import { OfficialLinkButton } from './OfficialLinkButton';
import { ProvisionContent } from './ProvisionContent';
import { useProvision } from './useProvision';

type Params = ProvisionQuery & { paragraphIndexes?: number[] };

function ProvisionLoader({ paragraphIndexes = [], ...query }: Params): ReactElement {
  const { provision, failure, refresh } = useProvision(query);
  const guideSource = findGuideSource(createProvisionId(query.actId, query.article), query.hash ?? '');
  useScreenTitle((provision ?? guideSource?.citation)?.label);
  if (provision === undefined) return <LoadingState />;
  if (provision)
    return <ProvisionContent provision={provision} citedHash={query.hash} citedIndexes={paragraphIndexes} />;
  if (guideSource)
    return <GuideSourceSummary source={guideSource} hasFailed={failure !== undefined} onRetry={refresh} />;
  return (
    <Screen footer={<OfficialLinkButton url={getActUrl(query.actId)} />}>
      {getErrorCode(failure) === 'not_found' ? (
        <EmptyState
          icon="book-search-outline"
          title={t`Цього тексту в нас немає`}
          message={t`Прочитайте його на офіційному сайті Верховної Ради.`}
        />
      ) : (
        <RequestFallback failure={failure} onRetry={refresh} />
      )}
    </Screen>
  );
}

export function ProvisionScreen({ route }: StaticScreenProps<Params>): ReactElement {
  return <ProvisionLoader key={getWordingKey(route.params)} {...route.params} />;
}
