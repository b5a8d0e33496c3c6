import { lazy } from 'react';
import { StyleSheet } from 'react-native';

const Pdf = lazy(() => import('react-native-pdf'));
const FIT_WIDTH = 0;

export interface PdfViewProps {
  uri: string;
  onError(): void;
}

/** Suspends while the viewer loads. */
export function PdfView({ uri, onError }: PdfViewProps) {
  return (
    <Pdf
      source={{ uri }}
      fitPolicy={FIT_WIDTH}
      onError={onError}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
