import { findGuides } from '@legal-rights/content/guides';
import type { Conversation } from '@legal-rights/contracts/conversations';
import type { Message } from '@legal-rights/contracts/messages';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, FolderCard, SPACING, Text } from '../../ui';
import { GuideRows } from '../guides/GuideRows';
import { HotlineRow } from '../hotlines/HotlineRow';
import { FindLawyerRow } from '../lawyers/FindLawyerRow';
import { CitationChips } from '../provisions/CitationChips';
import { AnswerActions } from './AnswerActions';
import { AnswerBlock } from './AnswerBlock';
import { CorrectionBanner } from './CorrectionBanner';
import { ImmediateSteps } from './ImmediateSteps';
import { parseAnswer } from './parseAnswer';

interface Props {
  answer: Message;
  questionText: string;
  conversation: Conversation | undefined;
}

function AnswerStatus({ answer }: Pick<Props, 'answer'>): ReactElement | null {
  if (answer.correction) return <Text variant="mono" color="cautionText">{t`Є виправлення`}</Text>;
  return answer.outcome === 'answered' ? null : <Text variant="mono">{t`Не зараховано`}</Text>;
}

export function AnswerCard({ answer, conversation }: Props): ReactElement {
  const {
    blocks: [firstBlock = [], ...otherBlocks],
    disclaimer,
  } = parseAnswer(answer);
  const { citations, immediateSteps, outcome } = answer;
  return (
    <FolderCard label={t`Відповідь ШІ`} isPadded={false} accessory={<AnswerStatus answer={answer} />}>
      <Column gap="lg" style={styles.content}>
        <AnswerBlock lines={firstBlock} />
        <ImmediateSteps steps={immediateSteps} />
        {otherBlocks.map((lines, index) => (
          <AnswerBlock key={index} lines={lines} />
        ))}
        {citations.length > 0 && (
          <Column>
            <Text variant="mono" role="heading">{t`ДЖЕРЕЛА`}</Text>
            <CitationChips citations={citations} />
          </Column>
        )}
        <CorrectionBanner correction={answer.correction} />
        {disclaimer !== undefined && <Text variant="secondary">{disclaimer}</Text>}
      </Column>
      <GuideRows isLabelled guides={findGuides(answer.guideIds)} />
      {(immediateSteps.length > 0 || outcome === 'not_covered') && <HotlineRow hotlineId="legal_aid" />}
      <FindLawyerRow category={conversation?.category} />
      <AnswerActions answer={answer} />
    </FolderCard>
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.lg } });
