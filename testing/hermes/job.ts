import { memoryStorage } from '../../src/db/memoryStorage';
import { createRepository } from '../../src/db/repository';
import { cardsCsv, standingsCsv } from '../../src/reports/csv';
import { documentOf } from '../../src/reports/document';
import { teamReport } from '../../src/reports/team/teamReport';
import { announcerReport, winnersReport } from '../../src/reports/winners/winnersReport';
import { standingsOf } from '../../src/scoring/standings';
import { contestOf, times } from '../contests';
import { contestJudgedOn, LETTER, withNoTurnIn, withTeamNames } from '../reports';

/** Stores, reopens, scores and reports on two contests, one of which ends in a draw. */
const results = [
  withNoTurnIn(withTeamNames(contestJudgedOn(12, 3), ['Müller & Sons <BBQ> 🔥']), 'Pork', 104),
  contestOf({ Ribs: Array(3).fill(times(6, '999')) }, { showTieMethod: true }),
].map((made) => {
  const storage = memoryStorage();
  createRepository(storage).commit({ contest: { before: null, after: made } });
  const contest = createRepository(storage).readContest(made.id);
  const reports = [winnersReport, announcerReport, teamReport].map((report) => documentOf(report(contest, LETTER), []));
  return [standingsOf(contest), standingsCsv(contest), cardsCsv(contest), ...reports];
});

(globalThis as any).print(JSON.stringify(results));
