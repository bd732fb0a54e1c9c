import { yupResolver } from '@hookform/resolvers/yup';
import {
  MAX_REPORT_COMMENT_LENGTH,
  REPORT_REASONS,
  reportRequestSchema,
  type Message,
  type ReportReason,
} from '@legal-rights/contracts/messages';
import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useRequest } from '../../api/useRequest';
import { useShowNotice, useStore } from '../../runtime/hooks';
import { Dialog, FormTextField, Sheet, SheetRow, Text } from '../../ui';
import { ThreadStore } from '../chat/ThreadStore';

const REASON_LABELS: Record<ReportReason, MessageDescriptor> = {
  incorrect: msg`У відповіді помилка`,
  outdated: msg`Закон уже змінився`,
  irrelevant: msg`Відповідь не про те`,
  harmful: msg`Шкідлива чи образлива`,
  other: msg`Інше`,
};

export function ReportDialog({
  answer,
  onDismiss,
}: {
  answer: Message;
  onDismiss: () => void;
}): ReactElement {
  const threads = useStore(ThreadStore);
  const showNotice = useShowNotice();
  const { runRequest, isPending, errorMessage } = useRequest();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(reportRequestSchema),
    defaultValues: { comment: '' },
  });
  const { field: reasonField, fieldState: reasonState } = useController({ control, name: 'reason' });
  const submitForm = handleSubmit((report) =>
    runRequest(
      () => threads.reportAnswer(answer, report),
      () => {
        onDismiss();
        showNotice(t`Дякуємо. Якщо знайдемо помилку, виправлення з’явиться під відповіддю.`);
      },
    ),
  );
  return (
    <Dialog
      hasInput
      title={t`Що не так із відповіддю?`}
      errorMessage={reasonState.invalid ? t`Виберіть причину.` : errorMessage}
      action={{ label: t`Надіслати`, isLoading: isPending, onPress: submitForm }}
      onDismiss={onDismiss}
    >
      <Text variant="secondary">{t`Наш працівник побачить цю відповідь і запитання до неї, але не ваш номер і не інші розмови.`}</Text>
      <View role="radiogroup" aria-label={t`Причина`}>
        <Sheet isFullBleed>
          {REPORT_REASONS.map((reason) => (
            <SheetRow
              key={reason}
              title={i18n._(REASON_LABELS[reason])}
              isChecked={reasonField.value === reason}
              onPress={() => reasonField.onChange(reason)}
            />
          ))}
        </Sheet>
      </View>
      <FormTextField
        control={control}
        name="comment"
        label={t`Коментар (необов’язково)`}
        multiline
        invalidMessage={t`Скоротіть коментар до ${MAX_REPORT_COMMENT_LENGTH} символів.`}
      />
    </Dialog>
  );
}
