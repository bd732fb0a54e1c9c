import type { ProvisionResponse } from '@legal-rights/contracts/legislation';
import { t } from '@lingui/core/macro';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../ui';

interface Props {
  provision: ProvisionResponse;
  isCitedWording: boolean;
}

export function ProvisionStatusBanner({
  provision: { status, actId, article },
  isCitedWording,
}: Props): ReactElement | null {
  const navigation = useNavigation();
  if (status === 'excluded') {
    return (
      <Banner
        tone="caution"
        title={t`Ця норма більше не діє`}
        message={t`Нижче її колишній текст. Не покладайтеся на нього й поставте запитання ще раз.`}
      />
    );
  }
  if (status === 'changed') {
    return (
      <Banner
        tone="caution"
        title={t`Цю норму змінено`}
        message={t`Нижче попередній текст, на який було посилання. Зараз правило може бути іншим.`}
        action={{
          label: t`Читати чинний текст`,
          onPress: () => navigation.dispatch(StackActions.push('Provision', { actId, article })),
        }}
      />
    );
  }
  if (isCitedWording) return null;
  return (
    <Banner
      tone="caution"
      title={t`Цю норму змінено`}
      message={t`Посилання було на іншу редакцію. Нижче найновіший текст, який у нас є.`}
    />
  );
}
