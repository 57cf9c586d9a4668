import type { ReactElement } from 'react';
import { View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from './pdf-view-props';

const FIT_WHOLE_PAGE = 2;

/** One page of a PDF, filling its parent. */
export function PdfView({ uri, page, enlarged = false, onError }: PdfViewProps): ReactElement {
  return (
    // Unless it is enlarged, a drag on the page scrolls the screen around it.
    <View style={{ flex: 1, pointerEvents: enlarged ? 'auto' : 'none' }}>
      <Pdf
        source={{ uri }}
        page={page}
        enablePaging
        fitPolicy={FIT_WHOLE_PAGE}
        maxScale={5}
        trustAllCerts={false}
        onError={onError}
        style={{ flex: 1, backgroundColor: 'white' }}
      />
    </View>
  );
}
