import { useEffect, useRef, type ReactElement } from 'react';
import type { TrackViewProps } from './capture-types';

/** Fills its parent with a video track. */
export function TrackView({ track, own = false, label }: TrackViewProps): ReactElement | null {
  const view = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const video = view.current;
    if (!video || !track) return;
    video.srcObject = new MediaStream([track]);
    return () => {
      video.srcObject = null;
    };
  }, [track]);

  return (
    <video
      ref={view}
      aria-label={label}
      data-picture={own ? 'own' : 'theirs'}
      autoPlay
      playsInline
      muted
      disablePictureInPicture
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: own ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
