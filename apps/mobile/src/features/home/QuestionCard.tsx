import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { useScreenRefresh } from '../../runtime/useRefresh';
import { FolderCard } from '../../ui';
import { Composer } from '../chat/Composer';
import { ProfileStore } from '../profile/ProfileStore';

export function QuestionCard(): ReactElement {
  const navigation = useNavigation();
  useScreenRefresh(useStore(ProfileStore).refresh);
  return (
    <FolderCard label={t`Нове запитання`}>
      <Composer isExpanded chat={{}} onSent={(questionId) => navigation.navigate('Chat', { questionId })} />
    </FolderCard>
  );
}
