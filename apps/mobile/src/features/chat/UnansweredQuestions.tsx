import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { Sheet, SheetRow } from '../../ui';
import { OutboxStore } from './OutboxStore';

/** Leads back to the questions in the outbox, which no conversation lists yet. */
export const UnansweredQuestions = observer(function UnansweredQuestions(): ReactElement | null {
  const navigation = useNavigation();
  const { questions } = useStore(OutboxStore);
  if (questions.length === 0) return null;
  return (
    <Sheet>
      {questions.map(({ id, chat, failure }) => (
        <SheetRow
          key={id}
          icon={failure ? 'alert-circle-outline' : 'timer-sand'}
          title={failure ? t`Запитання залишилося без відповіді` : t`Готуємо відповідь`}
          description={failure ? t`Відкрийте, щоб повторити` : undefined}
          onPress={() => navigation.navigate('Chat', { ...chat, questionId: id })}
        />
      ))}
    </Sheet>
  );
});
