import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useRuntime, useStore } from '../../runtime/hooks';
import { Section, Sheet } from '../../ui';
import { deleteAccount } from '../auth/session';
import { HistoryStore } from '../conversations/HistoryStore';
import { DeletionRow } from './DeletionRow';

export function DataSection(): ReactElement {
  const runtime = useRuntime();
  const history = useStore(HistoryStore);
  return (
    <Section title={t`Ваші дані`}>
      <Sheet>
        <DeletionRow
          icon="delete-sweep-outline"
          title={t`Видалити всю історію`}
          consequences={t`Усі розмови й фото документів буде видалено без змоги відновити. Використані запитання не повернуться.`}
          successNotice={t`Історію видалено`}
          deleteData={() => history.deleteAllConversations()}
        />
        <DeletionRow
          icon="account-remove-outline"
          title={t`Видалити обліковий запис`}
          consequences={t`Ми назавжди зітремо ваші дані на сервері й на цьому телефоні, зокрема розмови, довірені контакти й нагадування.`}
          warning={t`Підписка не скасується сама. Якщо у вас є PRO, скасуйте її в App Store або Google Play, інакше списання триватимуть.`}
          successNotice={t`Обліковий запис видалено`}
          deleteData={() => deleteAccount(runtime)}
        />
      </Sheet>
    </Section>
  );
}
