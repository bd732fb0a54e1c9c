import type { ComponentType, Ref } from 'react';

export interface ViewfinderHandle {
  /** Resolves to the URI of a temporary file. */
  takePicture(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  requestPermission(): Promise<boolean>;
  Viewfinder: ComponentType<ViewfinderProps>;
}
