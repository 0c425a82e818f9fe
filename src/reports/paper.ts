export interface Paper {
  /** As CSS names it. */
  readonly name: 'letter' | 'A4';
  /** In points, as printers take them. */
  readonly width: number;
  readonly height: number;
}

const LETTER: Paper = { name: 'letter', width: 612, height: 792 };
const A4: Paper = { name: 'A4', width: 595, height: 842 };

const LETTER_REGIONS = 'US CA MX BZ CL CO CR GT NI PA PH PR SV VE'.split(' ');

export const paperFor = (region: string): Paper => (LETTER_REGIONS.includes(region) ? LETTER : A4);

/** Reports are laid out in CSS pixels, 96 to the inch. */
export const pixelsOf = (points: number): number => Math.floor((points * 4) / 3);
