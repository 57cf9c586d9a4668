import { Box, Paper } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { getDocument, GlobalWorkerOptions, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import { type ReactElement, useEffect, useRef, useState } from 'react';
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

/** Where a blank of the PDF begins, as a share of the page. */
interface Blank {
  name: string;
  left: string;
  top: string;
}

async function draw(pdf: PDFDocumentProxy, page: number, canvas: HTMLCanvasElement): Promise<Blank[]> {
  const sheet = await pdf.getPage(page);
  const viewport = sheet.getViewport({ scale: DRAWN_WIDTH / sheet.getViewport({ scale: 1 }).width });
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await sheet.render({ canvas, viewport }).promise;

  return (await sheet.getAnnotations()).map(({ fieldName, rect }) => {
    const [x1, y1, x2, y2] = viewport.convertToViewportRectangle(rect);
    const left = `${(100 * Math.min(x1, x2)) / viewport.width}%`;
    return { name: fieldName, left, top: `${(50 * (y1 + y2)) / viewport.height}%` };
  });
}

interface Props {
  page: number;
  /** Each field's number is shown on its blank, since many PDFs give their fields no usable name. */
  fieldKeys: string[];
}

function Drawing({ pdf, page, fieldKeys }: Props & { pdf: PDFDocumentProxy }): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  const [blanks, setBlanks] = useState<Blank[]>();
  useEffect(() => {
    if (canvas.current) void draw(pdf, page, canvas.current).then(setBlanks);
  }, [pdf, page]);

  return (
    <Box pos="relative" role="img" aria-label={`Page ${page} of the PDF`} aria-busy={!blanks}>
      <canvas ref={canvas} style={{ display: 'block', width: '100%' }} />
      {blanks
        ?.filter(({ name }) => fieldKeys.includes(name))
        .map(({ name, ...place }, index) => (
          <span key={index} className="field-marker" style={place}>
            {fieldKeys.indexOf(name) + 1}
          </span>
        ))}
    </Box>
  );
}

export default function PdfPage({ mediaKey, ...shown }: Props & { mediaKey: string }): ReactElement {
  const pdf = useQuery({
    queryKey: ['pdf', mediaKey],
    queryFn: () => openPdf(mediaKey),
    staleTime: 'static',
  });
  return (
    <Loaded query={pdf}>
      {(opened) => (
        <Paper bg="white" radius="md" mah="calc(100dvh - 264px)" tabIndex={0} style={{ overflowY: 'auto' }}>
          <Drawing key={shown.page} pdf={opened} {...shown} />
        </Paper>
      )}
    </Loaded>
  );
}
