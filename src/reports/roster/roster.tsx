/** @jsxImportSource preact */
import { sumOf } from '../../base/lists';
import { entryOf, isEntered } from '../../contest/entries';
import { divisionOf } from '../../contest/lookup';
import type { Contest, ContestTeam } from '../../contest/types';
import { formatPhone } from '../../directory/phone';
import { byName } from '../../text/alphabetical';
import { countOf, listOf } from '../../text/wording';
import { heightOf, widthOf } from '../layout/measure';
import { layOut, type Report, type ReportSetting } from '../layout/report';
import { TABLE_STYLE, tableSection } from '../layout/table';

const ROSTER = { size: 11, gutter: 8, padding: 4, lowestRow: 36, signature: 130, longestList: 80 };

interface Detail {
  readonly label: string;
  readonly textOf: (team: ContestTeam) => string;
  /** It is as wide as its longest text, up to this. Details without one share what is left. */
  readonly widest?: number;
}

function categoriesOf(contest: Contest, { id: teamId }: ContestTeam): string {
  const named = (entered: boolean) =>
    contest.categories
      .filter(({ id: categoryId }) => isEntered(entryOf(contest, { categoryId, teamId })) === entered)
      .map(({ name }) => name);
  const [listed, skipped] = [named(true).join(', '), named(false)];
  const summary = skipped.length === 0 ? 'All' : `All but ${listOf(skipped)}`;
  return listed.length > ROSTER.longestList && summary.length < listed.length ? summary : listed;
}

// The teams see this page as they sign it, so it shows no number of either kind.
const detailsOf = (contest: Contest, region: string): Detail[] => [
  { label: 'Team', textOf: ({ name }) => name },
  { label: 'Captain', textOf: ({ captainName }) => captainName },
  { label: 'Phone', textOf: ({ phone }) => formatPhone(phone, region), widest: 108 },
  { label: 'Site', textOf: ({ site = '' }) => site, widest: 56 },
  { label: 'Division', textOf: (team) => divisionOf(contest, team)?.name ?? '', widest: 72 },
  { label: 'Categories', textOf: (team) => categoriesOf(contest, team) },
];

/** The teams in alphabetical order, to sign at the cooks' meeting. Phones are written as in `region`. */
export const roster = (contest: Contest, setting: ReportSetting, region: string): Report =>
  layOut(contest, setting, {
    kind: 'Roster',
    showsResults: false,
    style: `${TABLE_STYLE}
.list td { padding-right: ${ROSTER.gutter}px; font-size: ${ROSTER.size}px }
.list td:last-child { border-bottom-color: currentColor }`,
    sections: (area) => {
      const teams = [...contest.teams].sort((a, b) => byName(a.name, b.name) || byName(a.captainName, b.captainName));
      const filled = detailsOf(contest, region)
        .map(({ label, textOf, widest }) => {
          const texts = teams.map(textOf);
          const longest = Math.max(...[label, ...texts].map((text) => widthOf(text, ROSTER.size)));
          return { label, texts, width: widest && Math.min(widest, Math.ceil(longest) + ROSTER.gutter) };
        })
        .filter(({ texts }) => texts.some((text) => text !== ''));
      const sharing = filled.filter(({ width }) => width === undefined).length;
      const share = (area.width - ROSTER.signature - sumOf(filled.map(({ width = 0 }) => width))) / sharing;

      const rows = teams.map((_team, row) => {
        const cells = filled.map(({ texts, width = share }) => ({
          text: texts[row] ?? '',
          room: width - ROSTER.gutter,
        }));
        const tallest = Math.max(...cells.map(({ text, room }) => heightOf(text, ROSTER.size, room)));
        return {
          height: Math.max(ROSTER.lowestRow, tallest + 2 * ROSTER.padding + 1),
          draw: () => (
            <>
              {cells.map(({ text }, column) => (
                <td key={column}>{column === 0 ? <b>{text}</b> : text}</td>
              ))}
              <td />
            </>
          ),
        };
      });
      const columns = [...filled, { label: 'Signature', width: ROSTER.signature }];
      return [tableSection({ title: 'Cooks’ meeting', subtitle: countOf(teams.length, 'team'), columns, rows }, area)];
    },
  });
