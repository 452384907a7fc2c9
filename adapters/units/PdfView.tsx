import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Pdf, { type PdfError, type PdfProps, type PdfRef } from 'react-native-pdf';

import type { PdfViewProps } from '@/core/ports/units';

// Android reloads the document on every prop update, so neither view below updates `page`.

const FIT_BOTH = 2;

function getCommonProps({ uri, width, height, onError }: PdfViewProps): PdfProps {
  return {
    source: { uri },
    fitPolicy: FIT_BOTH,
    spacing: 0,
    renderActivityIndicator: () => <View />,
    onError: ({ message }: PdfError) =>
      onError(message.startsWith('Password required') ? 'passwordRequired' : 'damagedPdf'),
    style: { width, height, backgroundColor: 'transparent' },
  };
}

const SinglePage = memo(
  function SinglePage(props: PdfViewProps) {
    return <Pdf {...getCommonProps(props)} page={props.pageIndex + 1} singlePage />;
  },
  () => true,
);

function Reader(props: PdfViewProps): ReactElement {
  const { pageIndex, reader } = props;
  const pdfRef = useRef<PdfRef>(null);
  const [initialPageIndex] = useState(pageIndex);
  const shownPageIndexRef = useRef(pageIndex);

  useEffect(() => {
    if (pageIndex !== shownPageIndexRef.current) pdfRef.current?.setPage(pageIndex + 1);
  }, [pageIndex]);

  return (
    <Pdf
      {...getCommonProps(props)}
      ref={pdfRef}
      page={initialPageIndex + 1}
      horizontal
      enablePaging
      onLoadComplete={(pageCount) => reader?.onLoad(pageCount)}
      onPageChanged={(pageNumber) => {
        shownPageIndexRef.current = pageNumber - 1;
        reader?.onPageIndexChange(pageNumber - 1);
      }}
    />
  );
}

export function PdfView(props: PdfViewProps): ReactElement {
  const { uri, pageIndex, width, height, reader } = props;
  if (reader) return <Reader {...props} />;
  return (
    <View style={{ pointerEvents: 'none' }}>
      <SinglePage key={`${uri}/${pageIndex}/${width}/${height}`} {...props} />
    </View>
  );
}
