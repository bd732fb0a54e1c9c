import type { CodeResponse } from '@legal-rights/contracts/auth';
import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useShowNotice, useStore } from '../../runtime/hooks';
import { CodeForm } from '../auth/CodeForm';
import { EmailForm } from './EmailForm';
import { ProfileStore } from './ProfileStore';

export function EmailScreen(): ReactElement {
  const navigation = useNavigation();
  const showNotice = useShowNotice();
  const profileStore = useStore(ProfileStore);
  const [{ email, sentCode }, setStep] = useState<{ email: string; sentCode?: CodeResponse }>({ email: '' });

  if (!sentCode) {
    return (
      <EmailForm
        defaultEmail={email}
        onCodeSent={(recipient, response) => setStep({ email: recipient, sentCode: response })}
      />
    );
  }
  return (
    <CodeForm
      description={t`Ми надіслали його на ${email}. Якщо листа немає, перевірте спам.`}
      submitLabel={t`Підтвердити`}
      verifyCode={(code) => profileStore.confirmEmail({ email, code })}
      onVerified={() => {
        showNotice(t`Адресу підтверджено`);
        navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true });
      }}
      resend={{
        label: t`Надіслати ще раз`,
        initialDelaySeconds: sentCode.resendAfterSeconds,
        resendCode: () => profileStore.requestEmailCode(email),
      }}
      changeRecipient={{ label: t`Змінити адресу`, onPress: () => setStep({ email }) }}
    />
  );
}
