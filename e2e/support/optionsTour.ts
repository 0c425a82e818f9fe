import type { Page } from '@playwright/test';

import { mergeCopies } from '../../src/contest/exchange/mergeCopies';
import { scoredContest, times, unscoredContest } from '../../testing/contests';
import { phoneWith } from '../../testing/crew';
import { button, importContest, openTab } from './app';
import { openAwards } from './awards';
import { goBack } from './corrections';
import { checkIn, openDesk } from './desk';
import { planTheTables } from './plan';
import { openPrizeList, openPrizes, typePrizes } from './prizes';
import { changeLock, openKit } from './reports';
import { addSuggested } from './rules';
import { subscribe } from './subscription';
import { menuAction } from './teams';
import { glances, type Visit } from './tour';
import { openVotes } from './votes';

async function tourMorning(page: Page, visit: Visit) {
  const glance = glances(page, visit);
  await importContest(page, unscoredContest(14));
  await menuAction(page, 'Teams menu', 'Divisions');
  await button(page, 'Use Pro and Backyard').click();
  await visit('divisions');
  await goBack(page);
  await glance('roster', () => menuAction(page, 'Teams menu', 'Roster'));
  await addSuggested(page, "People's Choice");
  await glance('table-plan', () => planTheTables(page));
  await glance('planned-kit', () => openKit(page));
  await glance('desk', async () => {
    await openDesk(page);
    await checkIn(page, 103);
  });
  await glance('votes', () => openVotes(page, "People's Choice"));
  await menuAction(page, 'Contest menu', 'Helpers');
  await button(page, 'Add a helper').click();
  await visit('add-helper');
  await glance('invitation', 'Invite');
  await visit('helpers');
  await goBack(page);
  await goBack(page);
}

async function tourConflict(page: Page, visit: Visit) {
  const contest = unscoredContest(2, { seed: 2, name: 'Two Phones' });
  const [ours, theirs] = ['989', '999'].map((first) => {
    const phone = phoneWith(contest);
    phone.key('Chicken', 101, `${first} ${times(5, '888')}`);
    return phone.contest;
  });
  await importContest(page, mergeCopies(ours, theirs));
  await openTab(page, 'scoring');
  await glances(page, visit)('conflicts', '1 conflict to settle');
  await goBack(page);
}

async function tourEvening(page: Page, visit: Visit) {
  const glance = glances(page, visit);
  await importContest(page, scoredContest(14, { seed: 3, name: 'Fall Fire' }));
  await openPrizes(page);
  await typePrizes(page, 'Overall', ['1,000', '500', '250']);
  await visit('prizes');
  await glance('prize-list', () => openPrizeList(page, 'Overall'));
  await goBack(page);
  await openTab(page, 'results');
  await glance('payout-sheet', () => menuAction(page, 'More', 'Payout sheet'));
  await glance('judges-report', () => menuAction(page, 'More', 'Judges’ report'));
  await glance('ceremony', () => menuAction(page, 'More', 'Order and depth'));
  await changeLock(page, 'Finalize');
  await openAwards(page);
  await button(page, 'Next').click();
  await button(page, 'Next').click();
  await visit('awards');
  await page.reload();
  await button(page, 'Team directory').click();
  await glance('season', () => menuAction(page, 'Directory menu', 'Season standings'));
}

/** Goes through the screens that a contest can do without, and calls `visit` on each. */
export async function optionsTour(page: Page, visit: Visit) {
  await subscribe(page);
  await tourMorning(page, visit);
  await tourConflict(page, visit);
  await tourEvening(page, visit);
}
