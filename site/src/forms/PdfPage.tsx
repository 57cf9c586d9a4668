import { Paper } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { getDocument, GlobalWorkerOptions, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import { type ReactElement, useEffect, useRef } from 'react';
import { mediaLink } from '../api/media-link';
import { Loaded } from '../ui/Loaded';

GlobalWorkerOptions.workerSrc = workerUrl;
const resources = `${import.meta.env.BASE_URL}pdfjs`;
/** Sharp on a dense screen at the widest that the page is shown. */
const DRAWN_WIDTH = 1400;

async function openPdf(mediaKey: string): Promise<PDFDocumentProxy> {
  return getDocument({
    url: await mediaLink(mediaKey),
    disableRange: true,
    isEvalSupported: false,
    verbosity: 0,
    wasmUrl: `${resources}/wasm/`,
    cMapUrl: `${resources}/cmaps/`,
    standardFontDataUrl: `${resources}/standard_fonts/`,
  }).promise;
}

function Drawing({ pdf, page }: { pdf: PDFDocumentProxy; page: number }): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    void pdf.getPage(page).then(async (sheet) => {
      const viewport = sheet.getViewport({ scale: DRAWN_WIDTH / sheet.getViewport({ scale: 1 }).width });
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      await sheet.render({ canvas, viewport }).promise;
      canvas.ariaBusy = 'false';
    });
  }, [pdf, page]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={`Page ${page} of the PDF`}
      aria-busy
      style={{ display: 'block', width: '100%' }}
    />
  );
}

export default function PdfPage({ mediaKey, page }: { mediaKey: string; page: number }): ReactElement {
  const pdf = useQuery({
    queryKey: ['pdf', mediaKey],
    queryFn: () => openPdf(mediaKey),
    staleTime: 'static',
  });
  return (
    <Loaded query={pdf}>
      {(opened) => (
        <Paper bg="white" radius="md" mah="calc(100dvh - 184px)" tabIndex={0} style={{ overflowY: 'auto' }}>
          <Drawing key={page} pdf={opened} page={page} />
        </Paper>
      )}
    </Loaded>
  );
}
