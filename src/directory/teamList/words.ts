import { fold } from '../../text/fold';

/** Plain words with one space between them. */
export const wordsOf = (text: string): string =>
  fold(text)
    .replace(/'/g, '')
    .replace(/&/g, ' and ')
    .replace(/[\s!-"$-/:-@[-`{-~–—•]+/g, ' ')
    .trim();

export const joined = (parts: readonly string[], between: string): string => parts.filter(Boolean).join(between);

/** Enough of a cell or a row to know it by, without halving an emoji. */
export const excerpt = (text: string): string => /^[^]{0,80}/u.exec(text)?.[0] ?? '';

export const quoted = (text: string): string => `“${excerpt(text)}”`;

const SHEET_ERROR = /^(#(n\/a|ref!|value!|name\?|div\/0!|null!|num!|error!|spill!|calc!)|#{3,}|err:\d+)$/i;
// Blank, or a ditto mark, a rule or a code fence drawn in text.
const NO_WORDS = /^[\s\-–—=_*:.?"]*$|^```/;
const NO_ANSWER =
  /^[([]?(n\/a|n\.a\.?|na|none|null|nan|blank|unknown|not applicable|no answer|same( as above)?|info requested|tb[ad]|t\.b\.[ad]\.?)[)\]]?$/i;

export const isSheetError = (cell: string): boolean => SHEET_ERROR.test(cell);
export const hasNoWords = (cell: string): boolean => NO_WORDS.test(cell);

/** What people and spreadsheets put where they have nothing to say. */
export const isPlaceholder = (cell: string): boolean => hasNoWords(cell) || NO_ANSWER.test(cell) || isSheetError(cell);

const YES = /^(y|yes\b.*|x|true|1(\.0+)?|on|checked|selected|entered|in|[✓✔☑☒✅√]\ufe0f?)$/i;
const NO = /^(n|no\b.*|nope|nah|not\b.*|false|\$?0([.,]0+)?|off|unchecked|out|[☐✗✘❌]\ufe0f?)$/i;

export const isYes = (cell: string): boolean => YES.test(cell);
export const isNo = (cell: string): boolean => NO.test(cell);
