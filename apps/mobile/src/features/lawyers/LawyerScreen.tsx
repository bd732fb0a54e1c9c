import { t } from '@lingui/core/macro';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback, useState, type ReactElement } from 'react';
import { getErrorCode, getFailure, type ApiFailure } from '../../api/apiResult';
import { RequestFallback } from '../../api/RequestFallback';
import { useStore } from '../../runtime/hooks';
import { useScreenRefresh } from '../../runtime/useRefresh';
import { EmptyState, Screen } from '../../ui';
import { LawyerProfile } from './LawyerProfile';
import { LawyerStore } from './LawyerStore';

const LawyerContent = observer(function LawyerContent({ lawyerId }: { lawyerId: string }): ReactElement {
  const navigation = useNavigation();
  const store = useStore(LawyerStore);
  const [failure, setFailure] = useState<ApiFailure>();
  const refresh = useCallback(async () => {
    setFailure(undefined);
    setFailure(getFailure(await store.fetchLawyer(lawyerId)));
  }, [store, lawyerId]);
  useScreenRefresh(refresh);

  const lawyer = store.findCachedLawyer(lawyerId);
  if (lawyer) return <LawyerProfile lawyer={lawyer} />;
  if (getErrorCode(failure) !== 'not_found') return <RequestFallback failure={failure} onRetry={refresh} />;
  return (
    <EmptyState
      icon="account-off-outline"
      title={t`Профіль недоступний`}
      message={t`Цього юриста немає в каталозі або посилання неповне.`}
      action={{
        label: t`Знайти іншого юриста`,
        onPress: () => navigation.dispatch(StackActions.replace('LawyerSearch')),
      }}
    />
  );
});

export function LawyerScreen({ route: { params } }: StaticScreenProps<{ lawyerId: string }>): ReactElement {
  // A second link replaces the params of the open screen.
  return (
    <Screen key={params.lawyerId}>
      <LawyerContent lawyerId={params.lawyerId} />
    </Screen>
  );
}
