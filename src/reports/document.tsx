/** @jsxImportSource preact */
import { toBase64 } from '@exodus/bytes/base64.js';
import { renderToString } from 'preact-render-to-string';

import { remember } from '../base/remember';
import { pageStyle, previewWidthOf } from './layout/pageStyle';
import type { Report } from './layout/report';

/** One weight of Onest, as a TrueType file. */
export interface ReportFont {
  readonly weight: number;
  readonly bytes: Uint8Array;
}

const NO_SCRIPT_OR_NETWORK = "default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src data:";

// Neither phone's renderer waits for a font to load, so each is embedded.
const fontFace = remember(
  ({ weight, bytes }: ReportFont) =>
    `@font-face { font-family: Onest; font-weight: ${weight}; src: url(data:font/ttf;base64,${toBase64(bytes)}) }`,
);

/** A whole HTML document around pages that have been drawn: all of the report's, unless some are given. */
export function documentOf(
  report: Report,
  fonts: readonly ReportFont[],
  pages: readonly string[] = report.pages.map((draw) => draw()),
): string {
  const style = fonts.map(fontFace).join('\n') + pageStyle(report.paper) + report.style;
  return `<!doctype html>${renderToString(
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta httpEquiv="Content-Security-Policy" content={NO_SCRIPT_OR_NETWORK} />
        <meta name="viewport" content={`width=${previewWidthOf(report.paper)}`} />
        <title>{report.title}</title>
        <style dangerouslySetInnerHTML={{ __html: style }} />
      </head>
      <body>
        <main dangerouslySetInnerHTML={{ __html: pages.join('\n') }} />
      </body>
    </html>,
  )}`;
}
