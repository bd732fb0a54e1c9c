import type { Conversation } from '@legal-rights/contracts/conversations';
import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
// React Native's Pressable would also fire onPress at the end of a swipe.
import { Pressable } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Column, Icon, IconButton, Row, SPACING, Text, useColors } from '../../ui';
import { describeConversation } from './describeConversation';

interface Props {
  conversation: Conversation;
  onOpenMenu: (conversation: Conversation) => void;
  onDelete: (conversation: Conversation) => void;
}

export function ConversationRow({ conversation, onOpenMenu, onDelete }: Props): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  // The covered button must not be reachable by a screen reader, which uses the menu instead.
  const [isSwiped, setIsSwiped] = useState(false);
  const { title, icon, detail } = describeConversation(conversation);

  function renderDeleteAction(): ReactElement {
    return (
      <View style={[styles.action, { backgroundColor: colors.danger }]}>
        {isSwiped && (
          <Pressable role="button" onPress={() => onDelete(conversation)} style={styles.actionButton}>
            <Icon name="trash-can-outline" color="onDanger" />
            <Text variant="secondary" color="onDanger" maxFontSizeMultiplier={1.3}>{t`Видалити`}</Text>
          </Pressable>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <Row style={{ backgroundColor: colors.surface }}>
        <Column isFlexible>
          <Pressable
            role="button"
            onPress={() => navigation.navigate('Chat', { conversationId: conversation.id })}
            style={({ pressed }) => pressed && styles.pressed}
          >
            <Row gap="md" style={styles.content}>
              <Icon name={icon} />
              <Column isFlexible gap="xs">
                <Text>{title}</Text>
                <Text variant="mono">{detail}</Text>
              </Column>
            </Row>
          </Pressable>
        </Column>
        <IconButton
          icon="dots-vertical"
          color="secondaryText"
          label={t`Дії з розмовою «${title}»`}
          isDisabled={isSwiped}
          onPress={() => onOpenMenu(conversation)}
        />
      </Row>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  content: { paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
  pressed: { opacity: 0.6 },
  action: { width: 104 },
  actionButton: { height: '100%', alignItems: 'center', justifyContent: 'center' },
});
