import { CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPreviewProps } from './capture-types';

/** Must be unmounted before the call opens the camera. */
export function CameraPreview({ cameraId, onBusy }: CameraPreviewProps): ReactElement {
  return (
    <CameraView
      facing={cameraId === 'environment' ? 'back' : 'front'}
      onMountError={onBusy}
      accessibilityLabel="Your camera"
      style={StyleSheet.absoluteFill}
    />
  );
}
