import type { Conversation } from '@legal-rights/contracts/conversations';
import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { Dialog, Sheet, SheetRow } from '../../ui';
import { RenameDialog } from './RenameDialog';

interface Props {
  conversation: Conversation;
  onDelete: (conversation: Conversation) => void;
  onDismiss: () => void;
}

export function ConversationMenu({ conversation, onDelete, onDismiss }: Props): ReactElement {
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  if (step === 'rename') return <RenameDialog conversation={conversation} onDismiss={onDismiss} />;
  if (step === 'delete') {
    return (
      <Dialog
        title={t`Видалити розмову?`}
        message={t`Відновити її буде неможливо.`}
        action={{ label: t`Видалити`, variant: 'danger', onPress: () => onDelete(conversation) }}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Dialog title={conversation.title} onDismiss={onDismiss}>
      <Sheet isFullBleed>
        <SheetRow
          icon="pencil-outline"
          title={t`Перейменувати`}
          trailing={null}
          onPress={() => setStep('rename')}
        />
        <SheetRow
          isDanger
          icon="trash-can-outline"
          title={t`Видалити`}
          trailing={null}
          onPress={() => setStep('delete')}
        />
      </Sheet>
    </Dialog>
  );
}
