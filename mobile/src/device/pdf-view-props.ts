export interface PdfViewProps {
  /** A file that is already on this device. */
  uri: string;
  page: number;
  /** Lets the reader zoom in and move about the page, in place of fitting it to the view. */
  enlarged?: boolean;
  onError: () => void;
}
