import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Pdf, { type PdfError } from 'react-native-pdf';

import type { PdfViewProps } from '@/core/ports/units';

const FIT_BOTH = 2;

function NativePdf({ uri, pageIndex, width, height, reader, onError }: PdfViewProps): ReactElement {
  const source = useMemo(() => ({ uri }), [uri]);
  function reportProblem({ message }: PdfError): void {
    onError(message.startsWith('Password required') ? 'passwordRequired' : 'damagedPdf');
  }
  return (
    <Pdf
      source={source}
      page={pageIndex + 1}
      singlePage={!reader}
      horizontal={!!reader}
      enablePaging={!!reader}
      fitPolicy={FIT_BOTH}
      spacing={0}
      renderActivityIndicator={() => <View />}
      onLoadComplete={(pageCount) => reader?.onLoad(pageCount)}
      onPageChanged={(pageNumber) => reader?.onPageIndexChange(pageNumber - 1)}
      onError={reportProblem}
      style={{ width, height, backgroundColor: 'transparent' }}
    />
  );
}

/** Android reloads the document on every prop update, so a single page is never updated. */
const StaticPdf = memo(NativePdf, () => true);

export function PdfView(props: PdfViewProps): ReactElement {
  const { uri, pageIndex, width, height, reader } = props;
  if (reader) return <NativePdf {...props} />;
  return (
    <View style={{ pointerEvents: 'none' }}>
      <StaticPdf key={`${uri}/${pageIndex}/${width}/${height}`} {...props} />
    </View>
  );
}
