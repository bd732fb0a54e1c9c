import type { Message, Rating } from '@legal-rights/contracts/messages';
import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getFailureMessage } from '../../api/errorMessages';
import { useServices, useShowNotice, useStore } from '../../runtime/hooks';
import { Column, Divider, IconButton, Row, SPACING } from '../../ui';
import { ThreadStore } from '../chat/ThreadStore';
import { ReportDialog } from './ReportDialog';

export function AnswerActions({ answer }: { answer: Message }): ReactElement {
  const { copyText } = useServices();
  const showNotice = useShowNotice();
  const threads = useStore(ThreadStore);
  const [isReportOpen, setIsReportOpen] = useState(false);
  const { rating, reported } = answer;

  function copyAnswer(): void {
    const correction = answer.correction?.text;
    copyText(correction ? [answer.text, t`Виправлення: ${correction}`].join('\n\n') : answer.text).then(
      () => showNotice(t`Відповідь скопійовано`),
      () => showNotice(t`Не вдалося скопіювати. Виділіть текст вручну.`),
    );
  }

  async function toggleRating(selectedRating: Rating): Promise<void> {
    const failure = await threads.rateAnswer(answer, rating === selectedRating ? null : selectedRating);
    if (failure) showNotice(getFailureMessage(failure));
  }

  return (
    <>
      <Divider />
      <Row style={styles.actions}>
        <IconButton icon="content-copy" label={t`Копіювати відповідь`} onPress={copyAnswer} />
        <IconButton
          icon={rating === 'up' ? 'thumb-up' : 'thumb-up-outline'}
          label={t`Відповідь допомогла`}
          isChecked={rating === 'up'}
          onPress={() => toggleRating('up')}
        />
        <IconButton
          icon={rating === 'down' ? 'thumb-down' : 'thumb-down-outline'}
          label={t`Відповідь не допомогла`}
          isChecked={rating === 'down'}
          onPress={() => toggleRating('down')}
        />
        <Column isFlexible />
        <IconButton
          icon={reported ? 'flag' : 'flag-outline'}
          label={reported ? t`Скаргу надіслано` : t`Поскаржитися на відповідь`}
          onPress={() =>
            reported ? showNotice(t`Ви вже поскаржилися на цю відповідь`) : setIsReportOpen(true)
          }
        />
      </Row>
      {isReportOpen && <ReportDialog answer={answer} onDismiss={() => setIsReportOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ actions: { paddingHorizontal: SPACING.xs } });
