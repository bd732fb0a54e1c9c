import { t } from '@lingui/core/macro';
import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useServices, useStore } from '../../runtime/hooks';
import { Button, EmptyState, LoadingState, Screen } from '../../ui';
import { CameraPanel } from './CameraPanel';
import { PageListStore } from './PageListStore';

type CameraStatus = 'requesting' | 'granted' | 'denied' | 'unavailable';

export function DocumentCameraScreen({
  route,
}: StaticScreenProps<{ replacedIndex?: number } | undefined>): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { camera, openSettings } = useServices();
  const pageList = useStore(PageListStore);
  const [status, setStatus] = useState<CameraStatus>('requesting');
  const replacedIndex = route.params?.replacedIndex;

  useEffect(() => {
    camera.requestPermission().then(
      (isGranted) => setStatus(isGranted ? 'granted' : 'denied'),
      () => setStatus('unavailable'),
    );
  }, [camera]);

  function pickPages(): void {
    void pageList.pickPages(replacedIndex);
    navigation.goBack();
  }

  // The camera and its torch must be off while another screen, such as SOS, covers this one.
  if (status === 'requesting' || !isFocused) return <LoadingState />;
  if (status === 'granted')
    return (
      <CameraPanel
        replacedIndex={replacedIndex}
        onPickPages={pickPages}
        onError={() => setStatus('unavailable')}
      />
    );
  return (
    <Screen
      footer={
        <>
          <Button icon="image-outline" label={t`Вибрати з галереї`} onPress={pickPages} />
          {status === 'denied' && (
            <Button
              variant="text"
              label={t`Дозволити в налаштуваннях`}
              onPress={() => openSettings().then(() => navigation.goBack())}
            />
          )}
        </>
      }
    >
      <EmptyState
        icon="camera-off-outline"
        title={status === 'denied' ? t`Немає доступу до камери` : t`Камера недоступна`}
        message={t`Сфотографуйте документ звичайною камерою телефона й виберіть знімки з галереї.`}
      />
    </Screen>
  );
}
