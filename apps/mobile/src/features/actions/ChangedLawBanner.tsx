import { DEADLINES } from '@legal-rights/content/deadlines';
import { DRAFTS } from '@legal-rights/content/drafts';
import type { Citation } from '@legal-rights/contracts/legislation';
import { t } from '@lingui/core/macro';
import { observer } from 'mobx-react-lite';
import { useCallback, type ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { useRefresh } from '../../runtime/useRefresh';
import { Banner } from '../../ui';
import { ProvisionChangeStore } from '../provisions/ProvisionChangeStore';
import { collectCitations } from '../provisions/collectCitations';

/** They are checked together, so that the request does not reveal which case the user has. */
function collectAllCitations(): Citation[] {
  return [...DEADLINES, ...DRAFTS].flatMap(({ sources }) =>
    collectCitations([{ provisionIds: Object.keys(sources) }], sources),
  );
}

export const ChangedLawBanner = observer(function ChangedLawBanner({
  citations,
}: {
  citations: Citation[];
}): ReactElement | null {
  const changes = useStore(ProvisionChangeStore);
  useRefresh(useCallback(() => changes.checkWordings(collectAllCitations()), [changes]));
  const labels = citations
    .flatMap((citation) => (changes.isChanged(citation) ? citation.label : []))
    .join(', ');
  if (!labels) return null;
  return (
    <Banner
      tone="caution"
      title={t`Закон змінився`}
      message={t`Цей текст підготовлено за попередньою редакцією: ${labels}. Звірте його з чинною або порадьтеся з юристом.`}
    />
  );
});
