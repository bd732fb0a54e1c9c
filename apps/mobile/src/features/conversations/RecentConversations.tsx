import type { Category } from '@legal-rights/contracts/category';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { Section, Sheet, SheetRow } from '../../ui';
import { ConversationListStore } from './ConversationListStore';
import { describeConversation } from './describeConversation';

interface Props {
  title: string;
  maxCount: number;
  category?: Category;
}

export const RecentConversations = observer(function RecentConversations({
  title,
  maxCount,
  category,
}: Props): ReactElement | null {
  const navigation = useNavigation();
  const conversations = useStore(ConversationListStore)
    .conversations.filter((conversation) => !category || conversation.category === category)
    .slice(0, maxCount);
  if (conversations.length === 0) return null;
  return (
    <Section title={title}>
      <Sheet>
        {conversations.map((conversation) => (
          <SheetRow
            key={conversation.id}
            {...describeConversation(conversation)}
            onPress={() => navigation.navigate('Chat', { conversationId: conversation.id })}
          />
        ))}
      </Sheet>
    </Section>
  );
});
