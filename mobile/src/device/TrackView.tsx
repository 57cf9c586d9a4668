import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MediaStream, RTCView, type MediaStreamTrack } from 'react-native-webrtc';
import type { TrackViewProps } from './capture-types';

const streams = new WeakMap<object, MediaStream>();

/**
 * The native view takes a stream, and a received track comes without one. It is never released: Android
 * crashes on releasing a stream whose track has already closed.
 */
function streamUrlOf(track: object): string {
  const stream = streams.get(track) ?? new MediaStream([track as MediaStreamTrack]);
  streams.set(track, stream);
  return stream.toURL();
}

/** Fills its parent with a video track. */
export function TrackView({ track, own = false, label }: TrackViewProps): ReactElement | null {
  if (!track) return null;
  return (
    <RTCView
      streamURL={streamUrlOf(track)}
      objectFit="cover"
      mirror={own && track.getSettings().facingMode !== 'environment'}
      zOrder={own ? 1 : 0}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
    />
  );
}
