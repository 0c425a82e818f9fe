// Users' text ends up in the same line as figures. An invisible direction control would turn the rest of that line
// round, and a Hebrew or Arabic word would pull the figure after it to its other side.

const CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

const RIGHT_TO_LEFT = '[\\u0590-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc]';
// Within one name: no Latin letter, none of the app's separators and no HTML tag, though an entity may come between.
const WITHIN_A_NAME = '(?:&(?:amp|quot);|[^A-Za-z,·<>\\n])';
const RIGHT_TO_LEFT_WORDS = new RegExp(`${RIGHT_TO_LEFT}(?:${WITHIN_A_NAME}*${RIGHT_TO_LEFT})?`, 'g');

export const withoutDirectionControls = (text: string): string => text.replace(CONTROLS, '');

/** Text or HTML in which nothing that a user typed can reorder the figures beside it. */
export function withFiguresInOrder(text: string): string {
  const plain = withoutDirectionControls(text);
  return /\d/.test(plain) ? plain.replace(RIGHT_TO_LEFT_WORDS, '\u2067$&\u2069') : plain;
}
