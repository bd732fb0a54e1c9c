import { findGuide } from '@legal-rights/content/guides';
import { HOTLINES } from '@legal-rights/content/hotlines';
import { t } from '@lingui/core/macro';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, EmptyState, Screen } from '../../ui';
import { useCallPhone } from '../hotlines/useCallPhone';
import { GuideContent } from './GuideContent';

export function GuideScreen({ route }: StaticScreenProps<{ guideId: string }>): ReactElement {
  const navigation = useNavigation();
  const callPhone = useCallPhone();
  const guide = findGuide(route.params.guideId);
  if (!guide) {
    return (
      <Screen>
        <EmptyState
          icon="magnify"
          title={t`Такої пам’ятки немає`}
          message={t`Можливо, вона є в новішій версії застосунку.`}
          action={{
            label: t`Показати всі ситуації`,
            onPress: () => navigation.dispatch(StackActions.replace('GuideList')),
          }}
        />
      </Screen>
    );
  }

  const [hotlineId = 'legal_aid'] = guide.hotlineIds;
  const { title, phone } = HOTLINES[hotlineId];
  const callee = hotlineId === 'legal_aid' ? t`Безоплатний юрист` : title;
  const callLabel = `${callee}: ${phone.replaceAll(' ', '\u00a0')}`;
  return (
    <Screen
      key={guide.id}
      footer={
        guide.isUrgent && <Button icon="phone-outline" label={callLabel} onPress={() => callPhone(phone)} />
      }
    >
      <GuideContent guide={guide} />
    </Screen>
  );
}
