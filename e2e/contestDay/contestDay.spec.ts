import { test } from '../support/app';
import * as awards from './awards';
import * as morning from './morning';
import * as scoring from './scoring';

const DAY = {
  'import the sign-up sheet': morning.enterTeams,
  'seat eight tables of judges': morning.seatJudges,
  'add a dessert for six teams': morning.addDessert,
  'print the contest kit': morning.printKit,
  'key chicken, and rule a penalty': scoring.keyChickenWithPenalty,
  'seat a substitute judge': scoring.seatSubstitute,
  'key ribs, with a restart in the middle of a card': scoring.keyRibsThroughRestart,
  'key pork, with one slip lost': scoring.keyPorkWithoutSlip,
  'key brisket, with one wrong digit': scoring.keyBrisketWithTypo,
  'key dessert by judge, and move a slip keyed under the wrong seat': scoring.keyDessertUnderWrongSeat,
  'rule the no-show out of every meat': scoring.ruleOutNoShow,
  'fill the lost slip with averages': scoring.averageLostSlip,
  'find the wrong digit in Verify': awards.findTypoInVerify,
  'read the results, with a tie for Grand Champion': awards.readResults,
  finalize: awards.finalize,
  'print the winners': awards.printWinners,
  'print the team reports': awards.printTeamReports,
  'export, delete and import the contest': awards.exportAndImport,
};

test('a contest of 48 teams and 8 tables comes through a day of mishaps with the right winners', async ({ page }) => {
  test.setTimeout(20 * 60_000);
  for (const [name, step] of Object.entries(DAY)) await test.step(name, () => step(page));
});
