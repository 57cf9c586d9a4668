import type * as PdfJs from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { PdfViewProps } from './pdf-view-props';

/** The web build copies pdf.js here, so that only people who open a PDF download it. */
const READER = '/app/pdfjs';
/** Small print is legible at this width, in CSS pixels.  */
const READING_WIDTH = 900;

async function drawPage(uri: string, pageNumber: number, shownWidth: number): Promise<HTMLCanvasElement> {
  const pdfjs: typeof PdfJs = await import(/* @metro-ignore */ `${READER}/pdf.min.mjs`);
  pdfjs.GlobalWorkerOptions.workerSrc = `${READER}/pdf.worker.min.mjs`;
  const loading = pdfjs.getDocument({
    url: uri,
    wasmUrl: `${READER}/wasm/`,
    cMapUrl: `${READER}/cmaps/`,
    standardFontDataUrl: `${READER}/standard_fonts/`,
    isEvalSupported: false,
    verbosity: pdfjs.VerbosityLevel.ERRORS,
  });
  try {
    const page = await (await loading.promise).getPage(pageNumber);
    const viewport = page.getViewport({
      scale: (Math.max(2, devicePixelRatio) * shownWidth) / page.getViewport({ scale: 1 }).width,
    });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });
    await page.render({ canvas, viewport }).promise;
    return canvas;
  } finally {
    await loading.destroy();
  }
}

/** One page of a PDF, filling its parent. */
export function PdfView({ uri, page, enlarged = false, onError }: PdfViewProps): ReactElement {
  const frame = useRef<HTMLDivElement>(null);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    let wanted = true;
    frame.current?.replaceChildren();
    drawPage(uri, page, (!enlarged && frame.current?.clientWidth) || READING_WIDTH).then(
      (canvas) => {
        canvas.style.cssText = enlarged
          ? `display: block; margin: auto; width: ${READING_WIDTH}px`
          : 'display: block; width: 100%; height: 100%; object-fit: contain';
        if (wanted) frame.current?.replaceChildren(canvas);
      },
      () => wanted && fail(),
    );
    return () => {
      wanted = false;
    };
  }, [uri, page, enlarged]);

  return (
    <div
      ref={frame}
      role="img"
      aria-label={`Page ${page} of the document`}
      tabIndex={enlarged ? 0 : undefined}
      style={{ position: 'absolute', inset: 0, overflow: 'auto', background: 'white' }}
    />
  );
}
