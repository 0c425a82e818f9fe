// Says what each column holds, from its heading and its contents together.
import { type Column, COLUMN_LABELS, columnLabels, type Mapping, tickColumn } from './columns';
import * as contents from './contents';
import { mostly, type Values } from './contents';
import { type Meaning, NAME_HEADINGS, readHeading } from './headings';
import { isStatus, isWithdrawal, verdictOn } from './status';
import { divisionIn, isJust, namedIn } from './target';
import type { ListTarget } from './types';
import { isNo, isYes, quoted } from './words';

interface SheetColumn {
  readonly heading: string;
  readonly values: Values;
}

export interface Guess {
  readonly mapping: Mapping;
  /** What was a close call, by the column's position. */
  readonly doubts: ReadonlyMap<number, string>;
}

type Found = Meaning | Column | undefined;

const isNameHeading = (found: Found) => NAME_HEADINGS.some((kind) => kind === found);

/** What a column must mostly hold for a heading that only mentions its subject to be believed. */
const EXPECTED: Partial<Record<Meaning, (value: string) => boolean>> = {
  email: contents.looksLikeEmail,
  phone: contents.looksLikePhone,
  address: (value) => /\d/.test(value) && !contents.looksLikeContact(value),
  zip: (value) => /\d/.test(value),
};

/** Forms also ask what size of site a team wants, or where, or for its web site. */
const assignsSites = ({ heading, values }: SheetColumn) =>
  !/prefer/i.test(heading) &&
  !mostly(values, (value) =>
    /\d ?(['’]|ft\.?)? ?[x×] ?\d|\.\w\w|^(standard|regular|single|double|small|large)\b/i.test(value),
  );

function byHeading({ heading, values }: SheetColumn, target: ListTarget): Found {
  const [category, another] = namedIn(heading, target.sideCategories);
  if (category && !another && values.length > 0 && !/\b(last year|before|ever)\b/i.test(heading)) {
    const isTick = (value: string) =>
      isYes(value) || isNo(value) || /^(\$\d|paid$)/i.test(value) || namedIn(value, [category]).length > 0;
    if (isJust(heading, category.name) || mostly(values, isTick)) return tickColumn(category.id);
  }
  const { meaning, loose } = readHeading(heading) ?? {};
  if (!meaning || values.length === 0) return meaning;
  if (loose) return mostly(values, EXPECTED[meaning] ?? contents.looksLikeWords) ? meaning : undefined;
  // "Contact", "Address" and "State" each head more than one thing.
  if (['captainName', 'address', 'phone'].includes(meaning) && mostly(values, contents.looksLikeEmail)) return 'email';
  if (['captainName', 'email'].includes(meaning) && mostly(values, contents.looksLikePhone)) return 'phone';
  if (meaning === 'captainName' && mostly(values, contents.looksLikeAnswer)) return 'other';
  if (['division', 'site'].includes(meaning) && mostly(values, (value) => /^(yes|no)$/i.test(value))) return 'other';
  if (meaning === 'email' && values.every((value) => value === 'anonymous')) return 'other';
  if (meaning === 'state' && mostly(values, isStatus)) return 'status';
  if (meaning === 'areaCode' && !mostly(values, (value) => /^\W*\d{1,5}(\.0)?\W*$/.test(value))) return undefined;
  if (meaning === 'site' && !assignsSites({ heading, values })) return 'other';
  if (meaning === 'categories' && mostly(values, (value) => !!divisionIn(value, target))) return 'division';
  return meaning;
}

/** A member's or a ticket's number is as long as a phone, and would replace a good one. */
const isSerialNumber = ({ heading, values }: SheetColumn) =>
  mostly(values, (value) => /^\d+$/.test(value) && (value.length < 8 || /\S.* (#|no\b|num|code)|\w#/i.test(heading)));

function byContents({ heading, values }: SheetColumn, target: ListTarget, hasHeadings: boolean): Column | undefined {
  if (mostly(values, contents.looksLikeEmail)) return 'email';
  if (mostly(values, contents.looksLikePhone) && !isSerialNumber({ heading, values })) return 'phone';
  if (mostly(values, contents.looksLikeStreet)) return 'address';
  if (mostly(values, (value) => !!divisionIn(value, target))) return 'division';
  if (mostly(values, (value) => namedIn(value, target.sideCategories).length > 0)) return 'categories';
  if (mostly(values, isStatus) || (hasHeadings && values.some(isWithdrawal))) return 'status';
  if (/^(paid|payment)\W*$/i.test(heading) && [...new Set(values)].some((value) => verdictOn(value).skipped))
    return 'status';
  return !heading && mostly(values, contents.looksLikeState) ? 'state' : undefined;
}

/** With no headings, a city and a ZIP are known by standing beside a state or a street. */
function placeAddressParts(found: Found[], columns: readonly SheetColumn[]): void {
  columns.forEach(({ heading, values }, at) => {
    if (heading || found[at]) return;
    const isAfterStreet = found[at - 1] === 'address';
    if (['address', 'city', 'state'].includes(found[at - 1] ?? '') && mostly(values, contents.looksLikeZip)) {
      found[at] = 'zip';
    } else if (found[at + 1] === 'state' && (isAfterStreet || at > 1) && contents.teamLikeness(values) === 0) {
      found[at] = 'city';
    }
  });
}

/** The positions of the columns that hold words and are not yet spoken for. */
const freeColumns = (found: readonly Found[], columns: readonly SheetColumn[]) =>
  columns.flatMap(({ values }, at) => (!found[at] && mostly(values, contents.looksLikeWords) ? [at] : []));

/** A form that branches asks for the name once in each branch, so there can be several. */
function nameColumns(found: readonly Found[], columns: readonly SheetColumn[]): number[] {
  const valuesAt = (at: number) => columns[at]?.values ?? [];
  const headed = NAME_HEADINGS.map((kind) => found.flatMap((each, at) => (each === kind ? [at] : [])));
  const isWords = (at: number) => mostly(valuesAt(at), contents.looksLikeWords);
  const likeness = (at: number) => contents.teamLikeness(valuesAt(at));
  const [byName = []] = headed.map((positions) => positions.filter(isWords)).filter(({ length }) => length > 0);
  const [first] = byName;
  const isSure = first !== undefined && (found[first] === 'teamName' || found[first] === 'team');
  if (isSure) return byName;
  const isLikely = (at: number) => at === 0 || likeness(at) > 0 || !columns[at]?.heading;
  const isVaried = (at: number) => new Set(valuesAt(at)).size > valuesAt(at).length / 2;
  const rivals = freeColumns(found, columns).filter(
    (at) =>
      isVaried(at) && (headed.flat().some((each) => valuesAt(each).length > 0) ? likeness(at) > 0.5 : isLikely(at)),
  );
  const [best] = [...byName, ...rivals].sort((a, b) => likeness(b) - likeness(a));
  // A blank "Team name" beside people's names is a list with no teams, not a list of teams named after people.
  const [surest] = headed.flat();
  const isOfPeople = best !== undefined && likeness(best) < 0 && surest !== undefined && found[surest] === 'teamName';
  return best === undefined || isOfPeople ? headed.flat().slice(0, 1) : [best];
}

function placeCaptain(found: Found[], columns: readonly SheetColumn[]): void {
  if (found.includes('captainName') || found.includes('firstName')) return;
  const valuesAt = (at: number) => columns[at]?.values ?? [];
  const isOneWord = (at: number) => mostly(valuesAt(at), (value) => !value.includes(' '));
  const isTwoWords = (at: number) => mostly(valuesAt(at), (value) => value.includes(' '));
  const people = freeColumns(found, columns).filter(
    (at) => (!columns[at]?.heading || isTwoWords(at)) && mostly(valuesAt(at), contents.isShapedLikePerson),
  );
  const at = people.find((each) => contents.teamLikeness(valuesAt(each)) < 0) ?? people[0];
  if (at === undefined) return;
  const isSplit = isOneWord(at) && people.includes(at + 1) && isOneWord(at + 1);
  found[at] = isSplit ? 'firstName' : 'captainName';
  if (isSplit) found[at + 1] = 'lastName';
}

export const headingAt = (headings: readonly string[], at: number): string => headings[at] || `Column ${at + 1}`;

export function guessColumns(columns: readonly SheetColumn[], target: ListTarget): Guess {
  // Our own export is known whole, and a team in it may be called anything.
  const isOurs = columns.some(({ heading }) => heading === COLUMN_LABELS.id);
  const headed = columns.map((column) => byHeading(isOurs ? { ...column, values: [] } : column, target));
  const found = [...headed];
  const hasHeadings = headed.some(Boolean);
  columns.forEach((column, at) => {
    const held = found[at] ?? (columns.length > 1 ? byContents(column, target, hasHeadings) : undefined);
    if (held === 'status' || !found.includes(held)) found[at] = held;
  });
  placeAddressParts(found, columns);
  const names = columns.length === 1 && !found[0] ? [0] : nameColumns(found, isOurs ? [] : columns);
  for (const at of names) found[at] = 'name';
  columns.forEach(({ values }, at) => {
    if (found[at] === 'bareName' && !mostly(values, contents.looksLikeNumber)) found[at] = 'captainName';
  });
  if (names.length > 0 && names.every((at) => !headed[at])) placeCaptain(found, columns);

  const labels = columnLabels(target);
  const mapping = found.map((each) => (!isNameHeading(each) && labels.has(each as Column) ? (each as Column) : null));
  const hasCaptain = mapping.includes('captainName') || mapping.includes('firstName');
  const headings = columns.map(({ heading }) => heading);
  const doubts = new Map<number, string>();
  mapping.forEach((column, at) => {
    const isVague = headed[at] === 'company' || (headed[at] === 'bareName' && !hasCaptain);
    const isFigures = !isOurs && mostly(columns[at]?.values ?? [], (value) => /^\d+$/.test(value));
    const isUnsureName = column === 'name' && (isVague || isFigures);
    if (!column || columns.length === 1 || (headed[at] && !isUnsureName)) return;
    doubts.set(at, `${quoted(headingAt(headings, at))} as ${labels.get(column)}`);
  });
  return { mapping, doubts };
}
