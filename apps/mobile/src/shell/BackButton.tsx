import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useIsSignedIn } from '../runtime/hooks';
import { IconButton } from '../ui';

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();

  function goBack(): void {
    if (navigation.canGoBack()) navigation.goBack();
    // A screen opened by a link may be alone in the stack.
    else navigation.reset({ routes: [{ name: isSignedIn ? 'Tabs' : 'Onboarding' }] });
  }

  return <IconButton icon="arrow-left" label={t`Назад`} color="text" onPress={goBack} />;
}
