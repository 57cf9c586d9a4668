import type { ReactElement } from 'react';
import type { CameraPreviewProps } from './capture-types';
import { TrackView } from './TrackView';

export function CameraPreview({ track }: CameraPreviewProps): ReactElement {
  return <TrackView track={track} own label="Your camera" />;
}
