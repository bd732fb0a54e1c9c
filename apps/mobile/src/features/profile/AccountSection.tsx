import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { formatPhone } from '../../i18n/formatPhone';
import { useRuntime, useStore } from '../../runtime/hooks';
import { Dialog, Section, Sheet, SheetRow } from '../../ui';
import { signOut } from '../auth/session';
import { ProfileStore } from './ProfileStore';

export const AccountSection = observer(function AccountSection(): ReactElement {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { profile } = useStore(ProfileStore);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <Section title={t`Обліковий запис`}>
      <Sheet>
        <SheetRow
          icon="cellphone"
          title={t`Телефон`}
          description={formatPhone(runtime.session.get()?.phone ?? '')}
        />
        <SheetRow
          icon="email-outline"
          title={t`Електронна пошта`}
          description={profile?.email ?? t`Для кодів входу замість SMS`}
          onPress={() => navigation.navigate('Email')}
        />
        <SheetRow icon="logout" title={t`Вийти`} trailing={null} onPress={() => setIsSignOutOpen(true)} />
      </Sheet>
      {isSignOutOpen && (
        <Dialog
          title={t`Вийти з облікового запису?`}
          message={t`Розмови зникнуть із цього телефона й повернуться після входу. Ненадісланий текст буде стерто.`}
          action={{ label: t`Вийти`, onPress: () => signOut(runtime) }}
          onDismiss={() => setIsSignOutOpen(false)}
        />
      )}
    </Section>
  );
});
