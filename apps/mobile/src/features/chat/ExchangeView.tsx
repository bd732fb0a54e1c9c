import type { Conversation } from '@legal-rights/contracts/conversations';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, RADIUS, SPACING, Text, useColors } from '../../ui';
import { AnswerCard } from '../answers/AnswerCard';
import { NextStepsCard } from '../answers/NextStepsCard';
import { AnalysisView } from '../documents/AnalysisView';
import type { Exchange } from './createExchanges';
import { FailedAnswer, FailedQuestion } from './failureCards';
import { TypingCard } from './TypingCard';

interface Props {
  exchange: Exchange;
  /** Undefined until the conversation list contains it. */
  conversation: Conversation | undefined;
}

function Reply({
  exchange: { answer, outgoingQuestion, questionText },
  conversation,
}: Props): ReactElement | null {
  if (outgoingQuestion?.failure)
    return <FailedQuestion question={outgoingQuestion} failure={outgoingQuestion.failure} />;
  if (outgoingQuestion || answer?.status === 'pending') return <TypingCard />;
  if (!answer) return null;
  if (answer.status === 'failed') return <FailedAnswer answer={answer} questionText={questionText} />;
  if (answer.analysis)
    return <AnalysisView answer={answer} analysis={answer.analysis} conversation={conversation} />;
  return (
    <>
      <AnswerCard answer={answer} />
      <NextStepsCard answer={answer} category={conversation?.category} />
    </>
  );
}

export function ExchangeView({ exchange, conversation }: Props): ReactElement {
  const colors = useColors();
  return (
    <Column gap="lg" style={styles.exchange}>
      {exchange.questionText !== '' && (
        <View style={[styles.question, { backgroundColor: colors.primaryContainer }]}>
          <Text selectable>{exchange.questionText}</Text>
        </View>
      )}
      <Reply exchange={exchange} conversation={conversation} />
    </Column>
  );
}

const styles = StyleSheet.create({
  exchange: { paddingBottom: SPACING.lg },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS,
    borderBottomRightRadius: 0,
  },
});
