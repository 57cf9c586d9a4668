import { useEffect, useRef, type ReactElement } from 'react';
import type { TrackViewProps } from './capture-types';

/** Fills its parent with a video track. */
export function TrackView({ track, own = false, label }: TrackViewProps): ReactElement | null {
  const view = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const video = view.current;
    if (!video || !track) return;
    video.srcObject = new MediaStream([track]);
    // A phone's upright picture, cropped to fill a wide window, would show only a strip of the face.
    const fit = (): void => {
      const strip = video.videoHeight > video.videoWidth && video.clientWidth > video.clientHeight;
      video.style.objectFit = strip ? 'contain' : 'cover';
    };
    const resizes = new ResizeObserver(fit);
    resizes.observe(video);
    video.addEventListener('resize', fit);
    return () => {
      resizes.disconnect();
      video.removeEventListener('resize', fit);
      video.srcObject = null;
    };
  }, [track]);

  return (
    <video
      ref={view}
      aria-label={label}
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
