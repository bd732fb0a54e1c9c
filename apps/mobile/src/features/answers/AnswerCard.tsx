import type { Message } from '@legal-rights/contracts/messages';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, FolderCard, SPACING, Text } from '../../ui';
import { SourceList } from '../provisions/SourceList';
import { AnswerActions } from './AnswerActions';
import { AnswerBlock } from './AnswerBlock';
import { CorrectionBanner } from './CorrectionBanner';
import { ImmediateSteps } from './ImmediateSteps';
import { parseAnswer } from './parseAnswer';

function AnswerStatus({ answer }: { answer: Message }): ReactElement | null {
  if (answer.correction) return <Text variant="mono" color="cautionText">{t`Є виправлення`}</Text>;
  return answer.outcome === 'answered' ? null : <Text variant="mono">{t`Не зараховано`}</Text>;
}

export function AnswerCard({ answer }: { answer: Message }): ReactElement {
  const {
    blocks: [firstBlock = [], ...otherBlocks],
    disclaimer,
  } = parseAnswer(answer);
  return (
    <FolderCard label={t`Відповідь ШІ`} isPadded={false} accessory={<AnswerStatus answer={answer} />}>
      <Column gap="lg" style={styles.content}>
        <AnswerBlock lines={firstBlock} />
        <ImmediateSteps steps={answer.immediateSteps} />
        {otherBlocks.map((lines, index) => (
          <AnswerBlock key={index} isCollapsible lines={lines} />
        ))}
        <SourceList citations={answer.citations} />
        <CorrectionBanner correction={answer.correction} />
        {disclaimer !== undefined && <Text variant="secondary">{disclaimer}</Text>}
      </Column>
      <AnswerActions answer={answer} />
    </FolderCard>
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.lg } });
