import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { mediaLink } from '../api/media-link';
import { Problem } from '../ui/Problem';

export function RecordingPreview({ mediaKey }: { mediaKey: string }): ReactElement {
  // A new link would restart the recording, so this one is kept while the preview is open.
  const link = useQuery({
    queryKey: ['link', mediaKey],
    queryFn: () => mediaLink(mediaKey),
    staleTime: 'static',
    gcTime: 0,
  });
  if (link.error) return <Problem error={link.error} />;
  return (
    <audio
      controls
      autoPlay
      aria-label="Preview"
      src={link.data}
      style={{ display: 'block', width: '100%' }}
    />
  );
}
