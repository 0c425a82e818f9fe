import { PALETTES } from '../../theme/palette';
import { type Paper, pixelsOf } from '../paper';
import { LEADING } from './measure';
import { SECTION_GAP } from './paginate';

/** The frame of a page, in pixels. */
export const PAGE = {
  top: 36,
  side: 44,
  /** Left outside the page's box in print, since a box of the paper's full height spills a blank page on iOS. */
  bottom: 30,
  footer: 24,
  nameSize: 14,
  kindWidth: 150,
  mastheadSize: 22,
  logo: { width: 140, height: 56, gap: 14 },
  dateLine: 15,
  /** The header's rule and margin. */
  headerRest: 23,
} as const;

/** The grey around each page in the preview. */
const PREVIEW_MARGIN = 16;

export const previewWidthOf = (paper: Paper): number => pixelsOf(paper.width) + 2 * PREVIEW_MARGIN;

export const INK = PALETTES.light;

export const CUT_LINE = `1px dashed ${INK.outline}`;

/** In the style sheet, so that the picture is in the document once however many pages show it. */
export const logoStyle = (logo: string): string => `
.logo { content: url(${logo}); height: ${PAGE.logo.height}px; max-width: ${PAGE.logo.width}px;
  margin-right: ${PAGE.logo.gap}px; object-fit: contain; flex: none }`;

export const pageStyle = (paper: Paper): string => `
@page { size: ${paper.name}; margin: 0 }
* { box-sizing: border-box; margin: 0; padding: 0 }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none;
  text-rendering: geometricPrecision }
body { font: 12px/${LEADING} Onest, Helvetica, Arial, sans-serif; color: ${INK.ink}; overflow-wrap: anywhere }
b, h1, h2, h3, th { font-weight: 600 }
table { width: 100%; border-collapse: separate; border-spacing: 0; table-layout: fixed }
th { text-align: left }
table, .figure { font-variant-numeric: tabular-nums }
.figure { text-align: right; white-space: nowrap }
.grow { flex: 1; min-width: 0 }
.quiet { color: ${INK.faint}; font-weight: 400 }
.page { position: relative; width: ${pixelsOf(paper.width)}px; min-height: ${pixelsOf(paper.height) - PAGE.bottom}px;
  padding: ${PAGE.top}px ${PAGE.side}px ${PAGE.footer}px; background: ${INK.ground} }
.page + .page { break-before: page; page-break-before: always }
section + section { margin-top: ${SECTION_GAP}px }
header { display: flex; margin-bottom: 14px; padding-bottom: 7px; border-bottom: 2px solid ${INK.ink} }
header b { display: block; font-size: ${PAGE.nameSize}px }
header p { color: ${INK.muted} }
header .kind { width: ${PAGE.kindWidth}px; text-align: right }
.masthead { align-items: center }
.masthead .grow b { font-size: ${PAGE.mastheadSize}px }
header .provisional { color: ${INK.warning}; font-weight: 600 }
footer { position: absolute; left: ${PAGE.side}px; right: ${PAGE.side}px; bottom: 0; display: flex;
  justify-content: space-between; font-size: 10px; color: ${INK.faint} }
@media screen {
  html { background: ${INK.outline} }
  .page { margin: ${PREVIEW_MARGIN}px auto; border-bottom: ${PAGE.bottom}px solid ${INK.ground};
    min-height: ${pixelsOf(paper.height)}px }
  /* So that a long report loads quickly on its way to the printer. */
  .page:nth-child(n + 11) { content-visibility: auto }
}`;
