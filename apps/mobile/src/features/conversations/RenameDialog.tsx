import { yupResolver } from '@hookform/resolvers/yup';
import {
  conversationUpdateSchema,
  MAX_TITLE_LENGTH,
  type Conversation,
} from '@legal-rights/contracts/conversations';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useRequest } from '../../api/useRequest';
import { useStore } from '../../runtime/hooks';
import { Dialog, FormTextField } from '../../ui';
import { ConversationListStore } from './ConversationListStore';

interface Props {
  conversation: Conversation;
  onDismiss: () => void;
}

export function RenameDialog({ conversation, onDismiss }: Props): ReactElement {
  const list = useStore(ConversationListStore);
  const { runRequest, isPending, errorMessage } = useRequest();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(conversationUpdateSchema),
    defaultValues: { title: conversation.title },
  });
  const submitForm = handleSubmit(({ title }) =>
    runRequest(() => list.renameConversation(conversation.id, title), onDismiss),
  );
  return (
    <Dialog
      hasInput
      title={t`Перейменувати розмову`}
      errorMessage={errorMessage}
      action={{ label: t`Зберегти`, isLoading: isPending, onPress: submitForm }}
      onDismiss={onDismiss}
    >
      <FormTextField
        control={control}
        name="title"
        label={t`Назва`}
        autoFocus
        selectTextOnFocus
        invalidMessage={t`Назва має містити від 1 до ${MAX_TITLE_LENGTH} символів.`}
        onSubmitEditing={() => void submitForm()}
      />
    </Dialog>
  );
}
