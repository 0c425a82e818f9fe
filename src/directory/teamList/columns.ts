import { fold } from '../../text/fold';

/** What a column can hold, in the order that the mapping offers it. */
export const COLUMN_LABELS = {
  name: 'Team name',
  captainName: 'Captain name',
  firstName: 'Captain’s first name',
  lastName: 'Captain’s last name',
  address: 'Address',
  city: 'City',
  state: 'State',
  zip: 'ZIP',
  country: 'Country',
  phone: 'Phone',
  email: 'E-mail',
  notes: 'Notes',
  turnInNumber: 'Turn-in number',
} as const;

export type Column = keyof typeof COLUMN_LABELS;

/** By position. Null is a column that is ignored. */
export type Mapping = readonly (Column | null)[];

const LONGEST_HEADING = 80;
const ASIDE = /\(.*?\)/g;
const FILLER = /\b(what|is|please|enter|your|the|of|s|bbq|barbecue|primary|main|best|billing|mailing|home|work)\b/g;
const TEAM = /\b((cook|cooking|competition) ?)?(teams?|competitor|contestant|entrant)\b/g;
const PERSON = /\b(captains?|capt|(head|chief|lead)? ?(cook|chef)|pit ?master|contact( person)?|leader|owner)\b/g;

// Matched against what is left of a heading without its filler, its owner and its spaces.
const SUBJECTS: readonly (readonly [Column, RegExp])[] = [
  ['firstName', /^(name)?(first|given|fore|f)(name)?$/],
  ['lastName', /^(name)?(last|family|sur|l)(name)?$/],
  ['address', /^(street|(street|postal|mail|full)?addr(ess)?)(line)?\d?$|^citystatezip$/],
  ['city', /^(address)?(city|town|hometown|citytown|citystate)$/],
  ['state', /^(address)?(state|st|province|stateprov(ince)?|stateregion)$/],
  ['zip', /^(address)?(zip|postal|post|zippostal)(code|4)?$/],
  ['country', /^(address)?country$/],
  ['phone', /^(day(time)?|evening)?(cell|mobile|tel|ph|(cell|mobile|tele)?phone)(number|num|no|#)?\d?$/],
  ['email', /^(e?mail|emailaddr(ess)?)\d?$/],
  ['notes', /^(notes?|comments?|remarks?)$/],
  ['turnInNumber', /^(turnin|box|blind)(number|num|no|#)?$/],
];

/** The ways to head the team's name, the surest first. Beside a surer one, a bare "Name" is the captain's. */
const NAME_HEADINGS = ['teamName', 'team', 'bareName'] as const;

type Meaning = Column | (typeof NAME_HEADINGS)[number];

function meaningOf(heading: string): Meaning | null {
  const words = fold(heading.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[^a-z0-9#]+/g, ' ')
    .replace(/\b(team|captain)(?=name)/, '$1 ')
    .replace(FILLER, ' ');
  const withoutTeam = words.replace(TEAM, ' ');
  const withoutOwner = withoutTeam.replace(PERSON, ' ');
  const subject = withoutOwner.replace(/ /g, '');
  if (/^ *contact (number|no|#) *$/.test(words)) return 'phone';
  if (!/^((full)?names?)?$/.test(subject)) return SUBJECTS.find(([, pattern]) => pattern.test(subject))?.[0] ?? null;
  if (withoutOwner !== withoutTeam) return 'captainName';
  if (withoutTeam !== words) return subject ? 'teamName' : 'team';
  if (subject === 'fullname') return 'captainName';
  return subject ? 'bareName' : null;
}

/** Brackets can name a part, as in "Name (First)", or only remark, as in "Phone (required)". */
function meaningOfCell(cell: string): Meaning | null {
  if (cell.length > LONGEST_HEADING || cell.includes('@')) return null;
  return meaningOf(cell) ?? meaningOf(cell.replace(ASIDE, ' '));
}

/** Recognises columns by their usual headings. */
export function mappingOf(headings: readonly string[]): Mapping {
  const meanings = headings.map(meaningOfCell);
  const nameAt = NAME_HEADINGS.map((kind) => meanings.indexOf(kind)).find((position) => position >= 0);
  return meanings.map((meaning, position) => {
    if (position === nameAt) return 'name';
    if (meaning === 'bareName') return 'captainName';
    return meaning === 'teamName' || meaning === 'team' ? null : meaning;
  });
}

/** How many different things the columns hold. */
export const countMapped = (mapping: Mapping): number => new Set(mapping.filter(Boolean)).size;
