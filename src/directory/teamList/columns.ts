import type { ListTarget } from './types';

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
  areaCode: 'Area code',
  email: 'E-mail',
  notes: 'Notes',
  status: 'Status',
  turnInNumber: 'Turn-in number',
  division: 'Division',
  site: 'Site',
  categories: 'Side categories',
  id: 'Directory ID',
} as const;

export type Field = keyof typeof COLUMN_LABELS;

/** A field, or the ticks for one side category. */
export type Column = Field | `enters:${string}`;

/** By position. Null is a column that is ignored. */
export type Mapping = readonly (Column | null)[];

export const PLAIN_CONTEST: ListTarget = { divisions: [], sideCategories: [] };
export const DIRECTORY_ONLY: ListTarget = { ...PLAIN_CONTEST, directoryOnly: true };

const OF_A_CONTEST: readonly Column[] = ['turnInNumber', 'division', 'site'];

export const tickColumn = (categoryId: string): Column => `enters:${categoryId}`;

/** What a list for this target can hold, with each one's label. */
export function columnLabels({ directoryOnly, sideCategories }: ListTarget): Map<Column, string> {
  const fields = (Object.entries(COLUMN_LABELS) as [Field, string][]).filter(([field]) =>
    field === 'categories' ? sideCategories.length > 0 : !(directoryOnly && OF_A_CONTEST.includes(field)),
  );
  return new Map([...fields, ...sideCategories.map(({ id, name }) => [tickColumn(id), `Enters ${name}`] as const)]);
}
