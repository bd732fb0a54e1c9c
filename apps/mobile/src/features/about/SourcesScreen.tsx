import { ACTS_IN_FORCE, getActUrl } from '@legal-rights/content/acts';
import { t } from '@lingui/core/macro';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useOpenUrl, useStore } from '../../runtime/hooks';
import { useScreenRefresh } from '../../runtime/useRefresh';
import { FolderCard, Icon, Screen, Sheet, SheetRow, Text } from '../../ui';
import { formatEdition } from '../provisions/formatEdition';
import { SourceCredit } from '../provisions/SourceCredit';
import { ActListStore } from './ActListStore';

/** The catalog is bundled, so the list opens offline. The server adds the edition dates. */
export const SourcesScreen = observer(function SourcesScreen(): ReactElement {
  const actList = useStore(ActListStore);
  const openUrl = useOpenUrl();
  useScreenRefresh(actList.refresh);
  return (
    <Screen>
      <FolderCard label={t`Звідки відповіді`}>
        <Text>{t`Відповіді спираються на офіційні тексти цих актів. «Мої права» — не державний сервіс і не представляють жодного органу влади.`}</Text>
        <SourceCredit />
      </FolderCard>
      <Sheet>
        {ACTS_IN_FORCE.map(({ actId, title }) => {
          const editionDate = actList.findAct(actId)?.editionDate;
          return (
            <SheetRow
              key={actId}
              title={title}
              detail={editionDate ? formatEdition(editionDate) : undefined}
              trailing={<Icon name="open-in-new" size={20} />}
              onPress={() => openUrl(getActUrl(actId))}
            />
          );
        })}
      </Sheet>
    </Screen>
  );
});
