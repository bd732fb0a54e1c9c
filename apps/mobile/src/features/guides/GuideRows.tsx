import { getGuideCitations, type Guide } from '@legal-rights/content/guides';
import { t } from '@lingui/core/macro';
import { StackActions, useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { SheetRow, Text } from '../../ui';
import { ProvisionChangeStore } from '../provisions/ProvisionChangeStore';
import { getGuideIcon } from './getGuideIcon';

interface Props {
  guides: readonly Guide[];
  /** Says in each row that it is a guide, for lists among other content. */
  isLabelled?: boolean;
}

export const GuideRows = observer(function GuideRows({ guides, isLabelled }: Props): ReactElement[] {
  const navigation = useNavigation();
  const changes = useStore(ProvisionChangeStore);

  function openGuide(guideId: string): void {
    // `navigate` would replace an open guide instead of stacking the next one, and `push` repeats on a double tap.
    if (navigation.isFocused()) navigation.dispatch(StackActions.push('Guide', { guideId }));
  }

  return guides.map((guide) => (
    <SheetRow
      key={guide.id}
      icon={getGuideIcon(guide)}
      title={guide.title}
      description={isLabelled ? t`Покрокова пам’ятка` : undefined}
      detail={
        getGuideCitations(guide).some((citation) => changes.isChanged(citation)) ? (
          <Text variant="mono" color="cautionText">{t`Закон змінився`}</Text>
        ) : undefined
      }
      onPress={() => openGuide(guide.id)}
    />
  ));
});
