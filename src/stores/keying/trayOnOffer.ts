import { type AtTable, lacksCards, openBoxes, type Tray } from '../../contest/cards/trays';
import { entryOf, isAbsent } from '../../contest/entries';
import { scoringJudges } from '../../contest/judges/seating';
import { type Filling, onlyTable, type Place } from '../../contest/keying/place';
import { nextSlip } from '../../contest/keying/saving';
import { judgedCategories } from '../../contest/lookup';
import { traysAt } from '../../contest/plan/trays';
import type { Contest } from '../../contest/types';
import { tappedTrays, traysAtTable } from './drafts';

/** The tray on which the only table took a whole category, looking back from this one. */
function lastWholeTray(contest: Contest, { categoryId, table }: AtTable): Tray | undefined {
  const ids = judgedCategories(contest).map(({ id }) => id);
  const position = ids.indexOf(categoryId);
  return [...ids.slice(position + 1), ...ids.slice(0, position)]
    .reverse()
    .flatMap((id) => tappedTrays(contest, { categoryId: id, table }))
    .find((tray) =>
      contest.teams.every(
        ({ id: teamId }) => tray.teamIds.includes(teamId) || isAbsent(entryOf(contest, { ...tray, teamId })),
      ),
    );
}

/** One panel is served in the same order each time. Boxes that it did not have before go last. */
function keptTray(contest: Contest, at: AtTable): Tray {
  const before = onlyTable(contest) === at.table ? lastWholeTray(contest, at) : undefined;
  const open = before ? openBoxes(contest, at.categoryId) : [];
  const teamIds = [...new Set([...(before?.teamIds ?? []).filter((id) => open.includes(id)), ...open])];
  return { ...at, teamIds: lacksCards(contest, { ...at, teamIds }) ? teamIds : [] };
}

/** What a table's tray starts as: its latest while that has slips to key, else the last category's, else empty. */
export function trayOnOffer(contest: Contest, at: AtTable): Filling {
  const known = traysAtTable(contest, at);
  const isPlanned = traysAt(contest, at.categoryId, at.table).length > 0;
  const inHand = (isPlanned ? known : known.slice(-1)).find((tray) => nextSlip(contest, tray));
  if (inHand) return { kind: 'fillTray', tray: inHand, was: inHand };
  return { kind: 'fillTray', tray: known.length === 0 ? keptTray(contest, at) : { ...at, teamIds: [] } };
}

/** The only table is never asked for, unless that is to choose between its planned trays. */
export function stepWithoutTable(contest: Contest, { categoryId, step }: Place): Place['step'] {
  const table = onlyTable(contest);
  if (step.kind !== 'chooseTrayTable' || table === undefined) return step;
  const asks = traysAt(contest, categoryId, table).length > 1 || scoringJudges(contest, table, categoryId).length === 0;
  return asks ? step : trayOnOffer(contest, { categoryId, table });
}
