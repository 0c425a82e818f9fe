// The Kansas City rules as a person with a calculator would work them, sharing no code with the app.

/** In ten-thousandths, for appearance, taste and tenderness. */
const WEIGHTS = [5600, 22972, 11428];

export interface PaperEntry {
  readonly team: string;
  /** By seat, such as "989", or null for a lost card. */
  readonly cards: (string | null)[];
  /** On appearance. */
  readonly penalised: boolean;
}

const sum = (figures: number[]) => figures.reduce((a, b) => a + b, 0);
const points = (figure: number) => (figure / 10_000).toFixed(4);

export function entryFigures({ cards, penalised }: PaperEntry) {
  const found = cards.filter(Boolean).map((card) => [...card].map(Number));
  const average = WEIGHTS.map((_, index) => Math.round(sum(found.map((card) => card[index])) / found.length));
  const [dropped, ...counted] = (found.length < cards.length ? [...found, average] : found)
    .map(([appearance, ...rest]) => [penalised ? 1 : appearance, ...rest])
    .map((card) => sum(card.map((value, index) => value * WEIGHTS[index])))
    .sort((a, b) => a - b);
  return { total: sum(counted), dropped };
}

/** Equal totals have equal criterion sums under these weights, so a tie falls to the dropped score. */
export function standingsByHand(entries: PaperEntry[]) {
  const teams = [...new Set(entries.map(({ team }) => team))].map((team) => {
    const own = entries.filter((entry) => entry.team === team).map(entryFigures);
    return { team, total: sum(own.map(({ total }) => total)), dropped: sum(own.map(({ dropped }) => dropped)) };
  });
  return teams
    .sort((a, b) => b.total - a.total || b.dropped - a.dropped)
    .map(({ team, total }, index) => ({ place: String(index + 1), team, total: points(total) }));
}
