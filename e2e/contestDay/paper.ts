import { seededRandom } from '../../testing/contests';
import { entryFigures, type PaperEntry, standingsByHand } from './byHand';

// Everything that is on paper on the day: the sign-up sheet, the judges' list and every card.

export const CONTEST = 'River City Smokeout';
export const MEATS = ['Chicken', 'Ribs', 'Pork', 'Brisket'];
export const DESSERT = 'Dessert';
export const TABLES = 8;
export const SEATS = [1, 2, 3, 4, 5, 6];

const WOODS = ['Apple', 'Cherry', 'Hickory', 'Maple', 'Mesquite', 'Oak', 'Peach', 'Pecan'];
const CREWS = ['Bandits', 'Hogs', 'Kings', 'Outlaws', 'Rebels', 'Smokers'];
export const TEAMS = WOODS.flatMap((wood) => CREWS.map((crew) => `${wood} ${crew}`));
export const teamOf = (box: number) => TEAMS[box - 101];

export const SIGN_UP_SHEET = [
  'Timestamp,Team Name,Head Cook,Cell Phone,Email Address,Paid?',
  ...TEAMS.map((team, row) => `4/1/2027 9:00,${team},Cook ${row + 1},(816) 555-01${row + 10},c${row}@example.com,Yes`),
].join('\r\n');

export const JUDGES = Array.from({ length: TABLES * SEATS.length }, (_, index) => `Judge ${index + 1}`);

export const NO_SHOW = 148;
export const DESSERT_BOXES = [101, 102, 103, 104, 105, 106];
/** Foil in the box: appearance counts as 1 on every card. */
export const PENALTY = { category: 'Chicken', box: 110 };
export const LOST_SLIP = { category: 'Pork', table: 3, seat: 6 };

/** They finish level on every counted card, and only the dropped cards separate them. */
export const [GRAND, RESERVE] = [131, 114];
/** The paper says 899. Until Verify finds it, the wrong team is Grand Champion. */
export const MISKEYED = { category: 'Brisket', box: RESERVE, seat: 1, keyed: '999' };
const LEADERS_CARDS = {
  [GRAND]: {
    Chicken: '989 999 999 999 999 989',
    Ribs: '999 999 989 999 999 999',
    Pork: '999 899 999 999 898 999',
    Brisket: '999 999 999 998 999 999',
  },
  [RESERVE]: {
    Chicken: '999 888 999 999 999 999',
    Ribs: '999 989 999 888 999 999',
    Pork: '999 999 999 787 999 999',
    Brisket: '899 999 999 999 999 878',
  },
};

export interface PaperBox extends PaperEntry {
  readonly box: number;
  readonly table: number;
}

const random = seededRandom(48);
const randomCard = () => Array.from({ length: 3 }, () => '77888999'[Math.floor(random() * 8)]).join('');

/** No two boxes of a category are level on both the total and the dropped card, so no place is left to the draw. */
function judge(category: string, boxes: number[], tableOf: (box: number) => number): PaperBox[] {
  const taken = new Set<string>();
  function judgeBox(box: number): PaperBox {
    const table = tableOf(box);
    const written = LEADERS_CARDS[box]?.[category]?.split(' ') ?? SEATS.map(randomCard);
    const isLost = (seat: number) =>
      category === LOST_SLIP.category && table === LOST_SLIP.table && seat === LOST_SLIP.seat;
    const entry = {
      box,
      table,
      team: teamOf(box),
      cards: written.map((card, index) => (isLost(index + 1) ? null : card)),
      penalised: category === PENALTY.category && box === PENALTY.box,
    };
    const figures = JSON.stringify(entryFigures(entry));
    if (taken.has(figures)) return judgeBox(box);
    taken.add(figures);
    return entry;
  }
  return boxes.map(judgeBox);
}

const present = TEAMS.map((_, index) => 101 + index).filter((box) => box !== NO_SHOW);

/** Each category's boxes. A team meets another table with each meat. */
export const PAPER: Record<string, PaperBox[]> = {
  ...Object.fromEntries(
    MEATS.map((meat, round) => [meat, judge(meat, present, (box) => ((box + round) % TABLES) + 1)]),
  ),
  [DESSERT]: judge(DESSERT, DESSERT_BOXES, () => 1),
};

export const EXPECTED = {
  Overall: standingsByHand(MEATS.flatMap((meat) => PAPER[meat])),
  ...Object.fromEntries(Object.entries(PAPER).map(([category, boxes]) => [category, standingsByHand(boxes)])),
};
