import { yupResolver } from '@hookform/resolvers/yup';
import { codeSchema } from '@legal-rights/contracts/auth';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { object } from 'yup';
import type { ApiResult } from '../../api/apiResult';
import { getErrorMessage } from '../../api/errorMessages';
import { useRequest } from '../../api/useRequest';
import {
  Button,
  Column,
  FolderCard,
  FormTextField,
  Screen,
  Text,
  TYPOGRAPHY,
  type ButtonProps,
} from '../../ui';
import { ResendButton, type ResendOptions } from './ResendButton';

const codeFormSchema = object({ code: codeSchema });

interface Props {
  /** Says where the code was sent. */
  description: string;
  submitLabel: string;
  verifyCode: (code: string) => Promise<ApiResult<unknown>>;
  onVerified?: () => void;
  resend: ResendOptions;
  changeRecipient: ButtonProps;
}

/** The second step of sign-in and of email confirmation. It submits itself once the code is complete. */
export function CodeForm({
  description,
  submitLabel,
  verifyCode,
  onVerified,
  resend,
  changeRecipient,
}: Props): ReactElement {
  const { runRequest, isPending, errorMessage, clearError } = useRequest();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(codeFormSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const submitForm = handleSubmit(({ code }) => runRequest(() => verifyCode(code), onVerified));
  return (
    <Screen footer={<Button label={submitLabel} isLoading={isPending} onPress={submitForm} />}>
      <FolderCard label={t`Крок 2 із 2`}>
        <Text variant="heading">{t`Введіть код`}</Text>
        <Text color="secondaryText">{description}</Text>
        <FormTextField
          control={control}
          name="code"
          label={t`Код із шести цифр`}
          hint={t`Код діє 5 хвилин. Нікому його не повідомляйте.`}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          contentStyle={styles.code}
          invalidMessage={getErrorMessage('code_invalid')}
          errorMessage={errorMessage}
          onChangeText={(code) => {
            clearError();
            if (codeSchema.isValidSync(code)) void submitForm();
          }}
        />
      </FolderCard>
      <Column gap="sm">
        <ResendButton {...resend} />
        <Button variant="text" {...changeRecipient} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: TYPOGRAPHY.mono.fontFamily, fontSize: 24, letterSpacing: 8 },
});
