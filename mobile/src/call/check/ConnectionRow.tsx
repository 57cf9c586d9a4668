import { useQuery } from '@tanstack/react-query';
import { WifiHighIcon } from 'phosphor-react-native/src/icons/WifiHigh';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactNode } from 'react';
import { useOnline } from '@/api/connection';
import { Row } from '@/ui/List';
import { checkConnection, type ConnectionVerdict } from './connection-check';

const verdicts: Record<ConnectionVerdict, { title: string; detail?: string }> = {
  good: { title: 'Your connection looks good' },
  slow: { title: 'Your connection is slow', detail: 'The picture may pause so that the sound stays clear.' },
  restricted: { title: 'This network may block calls', detail: 'If the call does not connect, try mobile data.' },
  offline: { title: 'You have no connection', detail: 'Check your Wi-Fi or mobile data.' },
};

export function ConnectionRow(): ReactNode {
  const { data: verdict } = useQuery({
    queryKey: ['connection-check', useOnline()],
    queryFn: checkConnection,
    gcTime: 0,
    meta: { persist: false },
  });
  if (!verdict) return <Row icon={WifiHighIcon} title="Checking your connection…" tone="muted" />;
  return (
    <Row
      {...verdicts[verdict]}
      icon={verdict === 'offline' ? WifiSlashIcon : WifiHighIcon}
      tone={verdict === 'good' ? 'success' : 'warning'}
    />
  );
}
