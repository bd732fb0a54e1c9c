import type { CodeResponse } from '@legal-rights/contracts/auth';
import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { formatPhone } from '../../i18n/formatPhone';
import { useRuntime } from '../../runtime/hooks';
import { CodeForm } from './CodeForm';
import { PhoneForm } from './PhoneForm';
import { requestSignInCode, signIn } from './session';

export function SignInScreen(): ReactElement {
  const runtime = useRuntime();
  const [phone, setPhone] = useState(runtime.session.get()?.phone ?? '');
  const [sentCode, setSentCode] = useState<CodeResponse>();
  const formattedPhone = formatPhone(phone);

  if (!sentCode) {
    return (
      <PhoneForm
        defaultPhone={formattedPhone}
        onCodeSent={(recipientPhone, response) => {
          setPhone(recipientPhone);
          setSentCode(response);
        }}
      />
    );
  }
  return (
    <CodeForm
      description={t`Ми надіслали його на ${formattedPhone}. Якщо ви додавали пошту в профілі, шукайте код там.`}
      submitLabel={t`Увійти`}
      verifyCode={(code) => signIn(runtime, { phone, code })}
      resend={{
        label: t`Надіслати в SMS`,
        initialDelaySeconds: sentCode.resendAfterSeconds,
        resendCode: () => requestSignInCode(runtime, { phone, channel: 'sms' }),
      }}
      changeRecipient={{ label: t`Змінити номер`, onPress: () => setSentCode(undefined) }}
    />
  );
}
