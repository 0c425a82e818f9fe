/** @jsxImportSource preact */
import type { Contest } from '../../contest/types';
import { type CeremonyChoices, NO_CHOICES, roundsOf } from '../../scoring/ceremony';
import { block } from '../layout/paginate';
import { layOut, type Report, type ReportSetting } from '../layout/report';
import { TABLE_STYLE } from '../layout/table';
import { CALLS_STYLE, callsTable } from './callsTable';

/** For reading aloud: the calls of awards mode, with each round on a page of its own. */
export function announcerReport(
  contest: Contest,
  setting: ReportSetting,
  choices: CeremonyChoices = NO_CHOICES,
): Report {
  const rounds = roundsOf(contest, choices);
  return layOut(contest, setting, {
    kind: 'Announcer’s copy',
    showsResults: true,
    style: TABLE_STYLE + CALLS_STYLE,
    sections: (area) =>
      rounds.length > 0
        ? rounds.map((round) => callsTable(contest, round, setting.locale, area))
        : [block(24, () => <h2>No team is called.</h2>)],
  });
}
