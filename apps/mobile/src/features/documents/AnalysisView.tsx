import type { Conversation } from '@legal-rights/contracts/conversations';
import type { DocumentAnalysis } from '@legal-rights/contracts/documents';
import type { Message } from '@legal-rights/contracts/messages';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, FolderCard, ListItem, SPACING, Text } from '../../ui';
import { AnswerActions } from '../answers/AnswerActions';
import { AnswerBlock } from '../answers/AnswerBlock';
import { CorrectionBanner } from '../answers/CorrectionBanner';
import { NextStepsCard } from '../answers/NextStepsCard';
import { parseAnswer } from '../answers/parseAnswer';
import { CitationChips } from '../provisions/CitationChips';
import { DeadlinesCard } from './DeadlinesCard';
import { RiskyClausesCard } from './RiskyClausesCard';
import { SummaryCard } from './SummaryCard';

interface Props {
  answer: Message;
  analysis: DocumentAnalysis;
  conversation: Conversation | undefined;
}

/** Renders text in the format of an answer, whose first sentence is emphasised. */
function AnswerBlocks({ text, disclaimer }: { text: string; disclaimer: string }): ReactElement[] {
  const { blocks } = parseAnswer({ text: `${text}\n\n${disclaimer}`, immediateSteps: [], citations: [] });
  return blocks.map((lines, index) => <AnswerBlock key={index} lines={lines} />);
}

function ListCard({
  label,
  items,
  note,
}: {
  label: string;
  items: string[];
  note?: string;
}): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <FolderCard label={label}>
      {items.map((item, index) => (
        <ListItem key={index}>{item}</ListItem>
      ))}
      {note !== undefined && <Text variant="secondary">{note}</Text>}
    </FolderCard>
  );
}

/** The first answer of a `document` conversation. */
export function AnalysisView({ answer, analysis, conversation }: Props): ReactElement {
  const { questionAnswer, riskyClauses, disclaimer } = analysis;
  const cautionLines = analysis.signingCaution.split('\n');
  // Without risky clauses, the last line of `signingCaution` warns that the check can miss them.
  const noRiskWarning = riskyClauses.length === 0 ? cautionLines.pop() : undefined;
  return (
    <Column gap="lg">
      <CorrectionBanner correction={answer.correction} />
      <SummaryCard analysis={analysis} documentId={conversation?.documentId} />
      {questionAnswer !== undefined && (
        <FolderCard label={t`Відповідь`}>
          <AnswerBlocks text={questionAnswer} disclaimer={disclaimer} />
        </FolderCard>
      )}
      <FolderCard label={t`Чи підписувати?`} icon="draw-pen" tone="caution">
        <AnswerBlocks text={cautionLines.join('\n')} disclaimer={disclaimer} />
      </FolderCard>
      <RiskyClausesCard clauses={riskyClauses} emptyMessage={noRiskWarning} />
      <DeadlinesCard analysis={analysis} />
      <ListCard label={t`Обов’язки та права`} items={analysis.obligations} />
      <ListCard
        label={t`Чого не знайдено`}
        items={analysis.missingDetails}
        note={t`Закон передбачає ці відомості. Перевірте, чи є вони на сторінках, яких ви не надіслали.`}
      />
      <NextStepsCard answer={answer} category={conversation?.category} />
      <FolderCard label={t`Джерела`} isPadded={false}>
        <Column gap="sm" style={styles.sources}>
          <CitationChips citations={analysis.citations} />
          <Text variant="secondary">{disclaimer}</Text>
        </Column>
        <AnswerActions answer={answer} />
      </FolderCard>
    </Column>
  );
}

const styles = StyleSheet.create({ sources: { padding: SPACING.lg } });
