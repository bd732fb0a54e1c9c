import { yupResolver } from '@hookform/resolvers/yup';
import { codeRequestSchema, type CodeResponse } from '@legal-rights/contracts/auth';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../../api/errorMessages';
import { useRequest } from '../../api/useRequest';
import { useRuntime } from '../../runtime/hooks';
import { Button, Column, FolderCard, FormTextField, getPhoneFieldProps, Screen, Text } from '../../ui';
import { AgreementLinks } from '../about/AgreementLinks';
import { requestSignInCode } from './session';

interface Props {
  defaultPhone: string;
  onCodeSent: (phone: string, response: CodeResponse) => void;
}

export function PhoneForm({ defaultPhone, onCodeSent }: Props): ReactElement {
  const runtime = useRuntime();
  const { runRequest, isPending, errorMessage, clearError } = useRequest();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(codeRequestSchema),
    defaultValues: { phone: defaultPhone },
  });
  const submitForm = handleSubmit(({ phone }) =>
    runRequest(
      () => requestSignInCode(runtime, { phone }),
      (response) => onCodeSent(phone, response),
    ),
  );
  return (
    <Screen footer={<Button label={t`Отримати код`} isLoading={isPending} onPress={submitForm} />}>
      <FolderCard label={t`Крок 1 із 2`}>
        <Text variant="heading">{t`Надішлемо код для входу`}</Text>
        <FormTextField
          control={control}
          name="phone"
          {...getPhoneFieldProps()}
          autoComplete="tel"
          autoFocus
          invalidMessage={getErrorMessage('phone_invalid')}
          errorMessage={errorMessage}
          onChangeText={clearError}
          onSubmitEditing={() => void submitForm()}
        />
      </FolderCard>
      <Column gap="md">
        <Text variant="secondary">{t`Номер потрібен лише для входу. Продовжуючи, ви приймаєте умови користування та політику приватності.`}</Text>
        <AgreementLinks />
      </Column>
    </Screen>
  );
}
