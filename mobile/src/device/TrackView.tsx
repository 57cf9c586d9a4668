import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MediaStream, RTCView, type MediaStreamTrack } from 'react-native-webrtc';
import type { TrackViewProps } from './capture-types';

/** Fills its parent with a video track. */
export function TrackView({ track, own = false, label }: TrackViewProps): ReactElement | null {
  const [streamUrl, setStreamUrl] = useState<string | null>(null);

  useEffect(() => {
    if (!track) return;
    // The native view takes a stream, and a received track comes without one.
    const stream = new MediaStream([track as unknown as MediaStreamTrack]);
    setStreamUrl(stream.toURL());
    return () => {
      setStreamUrl(null);
      stream.release(false);
    };
  }, [track]);

  if (!streamUrl) return null;
  return (
    <RTCView
      streamURL={streamUrl}
      objectFit="cover"
      mirror={own && track?.getSettings().facingMode !== 'environment'}
      zOrder={own ? 1 : 0}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
    />
  );
}
