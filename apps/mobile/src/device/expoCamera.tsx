import { Camera as CameraPermissions, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, ViewfinderProps } from './camera';

function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps): ReactElement {
  const viewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePicture(): Promise<string> {
      const picture = await viewRef.current?.takePictureAsync({ exif: false, shutterSound: false });
      if (!picture) throw new Error('takePictureAsync returned no picture');
      return picture.uri;
    },
  }));
  return (
    <CameraView
      ref={viewRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const expoCamera: Camera = {
  requestPermission: async () => (await CameraPermissions.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
