import { useQuery } from '@tanstack/react-query';
import { ArrowsOutIcon } from 'phosphor-react-native/src/icons/ArrowsOut';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '@/api/connection';
import { fetchMediaLink } from '@/assignments/media-link';
import { findDownload, removeDownload, saveDownload } from '@/device/downloads';
import { PdfView } from '@/device/PdfView';
import { Button, IconButton } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Loading } from '@/ui/QueryState';
import { Text } from '@/ui/Text';
import { colors } from '@/ui/theme';

/** Between A4 and US Letter, so that either nearly fills the frame. */
const PAGE_SHAPE = 0.75;

/** A PDF never changes under its key, so one download serves every later visit, offline too. */
async function pdfOnDevice(key: string): Promise<string | null> {
  if (!(await findDownload(key))) await saveDownload(key, (await fetchMediaLink(key)).uri);
  return findDownload(key);
}

export function DocumentPage({ pdfKey, page }: { pdfKey: string; page: number }): ReactNode {
  const file = useQuery({
    queryKey: ['pdf', pdfKey],
    queryFn: () => pdfOnDevice(pdfKey),
    gcTime: 0,
    meta: { persist: false },
  });
  const [unreadable, setUnreadable] = useState(false);
  const [enlarged, setEnlarged] = useState(false);
  const insets = useSafeAreaInsets();
  const online = useOnline();

  if (file.isError || unreadable) {
    const retry = async (): Promise<void> => {
      await removeDownload(pdfKey);
      await file.refetch();
      setUnreadable(false);
    };
    return (
      <Notice
        tone="warning"
        message={
          online ? 'The document could not be shown.' : 'The document will load once you are connected.'
        }
      >
        <Button
          small
          variant="secondary"
          label="Try again"
          busy={file.isFetching}
          onPress={() => void retry()}
        />
      </Notice>
    );
  }

  const view = file.data ? { uri: file.data, page, onError: () => setUnreadable(true) } : null;
  return (
    <>
      <Pressable
        role="button"
        aria-label={`Enlarge page ${page}`}
        onPress={() => setEnlarged(true)}
        className="overflow-hidden rounded-card border border-border bg-surface active:opacity-80"
      >
        <View className="justify-center" style={{ aspectRatio: PAGE_SHAPE }}>
          {view ? <PdfView {...view} /> : <Loading />}
        </View>
        <View className="min-h-11 flex-row items-center justify-center gap-2">
          <ArrowsOutIcon size={18} color={colors.accent} weight="bold" />
          <Text variant="detail" tone="accent" className="font-semibold">
            Enlarge to read
          </Text>
        </View>
      </Pressable>
      {view && enlarged && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={`Page ${page}`}
          onRequestClose={() => setEnlarged(false)}
        >
          <View
            className="flex-1 bg-background"
            style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center justify-between px-4 py-2">
              <Text variant="heading">Page {page}</Text>
              <IconButton icon={XIcon} label="Close" variant="secondary" onPress={() => setEnlarged(false)} />
            </View>
            <View className="flex-1">
              <PdfView {...view} enlarged />
            </View>
          </View>
        </Modal>
      )}
    </>
  );
}
