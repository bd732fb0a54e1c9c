import { yupResolver } from '@hookform/resolvers/yup';
import type { CodeResponse } from '@legal-rights/contracts/auth';
import { emailCodeRequestSchema } from '@legal-rights/contracts/profile';
import { t } from '@lingui/core/macro';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../../api/errorMessages';
import { useRequest } from '../../api/useRequest';
import { useStore } from '../../runtime/hooks';
import { Button, FolderCard, FormTextField, Screen, Sheet, SheetRow, Text } from '../../ui';
import { DeletionRow } from './DeletionRow';
import { ProfileStore } from './ProfileStore';

interface Props {
  defaultEmail: string;
  onCodeSent: (email: string, response: CodeResponse) => void;
}

export const EmailForm = observer(function EmailForm({ defaultEmail, onCodeSent }: Props): ReactElement {
  const profileStore = useStore(ProfileStore);
  const currentEmail = profileStore.profile?.email;
  const { runRequest, isPending, errorMessage, clearError } = useRequest();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(emailCodeRequestSchema),
    defaultValues: { email: defaultEmail },
  });
  const submitForm = handleSubmit(({ email }) =>
    runRequest(
      () => profileStore.requestEmailCode(email),
      (response) => onCodeSent(email, response),
    ),
  );
  return (
    <Screen footer={<Button label={t`Отримати код`} isLoading={isPending} onPress={submitForm} />}>
      {currentEmail ? (
        <Sheet>
          <SheetRow
            icon="email-check-outline"
            title={currentEmail}
            description={t`Сюди надходять коди для входу`}
          />
          <DeletionRow
            icon="email-remove-outline"
            title={t`Видалити адресу`}
            consequences={t`Коди для входу знову надходитимуть у SMS.`}
            successNotice={t`Адресу видалено`}
            deleteData={() => profileStore.removeEmail()}
          />
        </Sheet>
      ) : null}
      <FolderCard label={t`Крок 1 із 2`}>
        <Text variant="heading">{currentEmail ? t`Змінити адресу` : t`Отримуйте коди поштою`}</Text>
        <Text color="secondaryText">{t`Це зручно за кордоном або без мобільного зв’язку. Код у SMS можна буде попросити завжди.`}</Text>
        <FormTextField
          control={control}
          name="email"
          label={t`Електронна адреса`}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          invalidMessage={getErrorMessage('email_invalid')}
          errorMessage={errorMessage}
          onChangeText={clearError}
          onSubmitEditing={() => void submitForm()}
        />
      </FolderCard>
    </Screen>
  );
});
