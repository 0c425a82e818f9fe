import { WebView } from 'react-native-webview';

export interface PageViewerProps {
  readonly title: string;
  readonly html: string;
  /** The document's own width, which fills the viewer until it is zoomed. */
  readonly width: number;
}

/** Shows the report's HTML, since Android's WebView cannot show a PDF. A pinch zooms it. */
export function PageViewer({ title, html }: PageViewerProps) {
  return (
    <WebView
      aria-label={title}
      source={{ html }}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      textZoom={100}
    />
  );
}
