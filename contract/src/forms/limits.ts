export const MAX_PDF_BYTES = 25 * 1024 ** 2;
export const MAX_PDF_PAGES = 100;
export const MAX_FORM_FIELDS = 1000;
export const MAX_FIELD_OPTIONS = 500;
export const MAX_LABEL_LENGTH = 2000;

/** Strokes are kept on a grid of this size, so that a signature has one shape on every screen. */
export const SIGNATURE_WIDTH = 600;
export const SIGNATURE_HEIGHT = 260;
