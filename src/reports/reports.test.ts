import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boxRef, contestOf, rulesWith, scoredContest, times, unscoredContest } from '../../testing/contests';
import { LETTER, withNoTurnIn, withTeamNames } from '../../testing/reports';
import { setRuling } from '../contest/rulings';
import { updateEntry } from '../contest/entries';
import type { Contest } from '../contest/types';
import { documentOf } from './document';
import { boxLabels } from './kit/boxLabels';
import { judgesSlips } from './kit/judgesSlips';
import { organizersKey } from './kit/organizersKey';
import type { Report } from './layout/report';
import { paperFor } from './paper';
import { teamReport } from './team/teamReport';
import { announcerReport, winnersReport } from './winners/winnersReport';

const RESULTS = [winnersReport, announcerReport, teamReport];
const KIT = [judgesSlips, boxLabels, organizersKey];

const htmlOf = ({ pages }: Report) => pages.map((draw) => draw()).join('');
const textOf = (report: Report) => htmlOf(report).replace(/(<[^>]*>\s*)+/g, ' ');
const named = (cards: string[], rules = {}) =>
  withTeamNames(contestOf({ Ribs: cards.map((card) => times(6, card)) }, rules), ['Ash', 'Birch', 'Cedar', 'Elm']);

test('whatever a user typed stays text in every report', () => {
  const markup = '</title><img src=x>';
  const criteria = rulesWith({}).criteria.map((criterion) => ({ ...criterion, label: markup }));
  const scored = withTeamNames(scoredContest(2, { name: markup, rules: rulesWith({ criteria }, [markup]) }), [markup]);
  const contest = { ...scored, judges: scored.judges.map((judge) => ({ ...judge, name: markup })) };
  for (const make of [...RESULTS, ...KIT]) {
    const html = documentOf(make(contest, LETTER), []);
    assert.ok(html.includes('&lt;img src=x>') && !html.includes('<img'), make.name);
  }
});

test('no report names a tie method unless the rules ask for it', () => {
  for (const make of RESULTS) {
    assert.doesNotMatch(textOf(make(named(['999', '999']), LETTER)), /tie|draw/i);
    assert.match(textOf(make(named(['999', '999'], { showTieMethod: true }), LETTER)), /Tie broken by random draw/);
  }
});

test('results say Provisional until the contest is final', () => {
  for (const make of RESULTS) {
    assert.match(textOf(make(named(['999']), LETTER)), /Provisional/);
    assert.doesNotMatch(textOf(make({ ...named(['999']), finalized: true }, LETTER)), /Provisional/);
  }
});

test('the announcer counts down, and ends on Reserve and Grand', () => {
  const order = textOf(announcerReport(named(['999', '888', '777', '666']), LETTER, 3)).match(
    /Ribs|Overall|Ash|Birch|Cedar|Elm|\w+ Champion/g,
  );
  assert.equal(order.join(' '), 'Ribs Cedar Birch Ash Overall Cedar Reserve Champion Birch Grand Champion Ash');
});

test('teams that share first are co-champions, with no Reserve', () => {
  const text = textOf(winnersReport(named(['999', '999', '888'], { tieBreakOn: false }), LETTER));
  assert.match(text, /Co-Grand Champion Ash .*Co-Grand Champion Birch/);
  assert.doesNotMatch(text, /Reserve/);
});

test('a no turn-in is listed only among everyone, and a contest of them still has a page', () => {
  const contest = withNoTurnIn(named(['999']), 'Ribs', 101);
  assert.match(textOf(winnersReport(contest, LETTER, null)), /Ribs .* – Ash No turn-in 0\.0000/);
  assert.match(textOf(winnersReport(contest, LETTER)), /No team placed/);
});

test('two teams of one name are told apart by their captains', () => {
  const twins = withTeamNames(scoredContest(2), ['Ash', 'Ash']);
  const contest = {
    ...twins,
    teams: twins.teams.map((team, index) => ({ ...team, captainName: ['Jo', 'Al'][index] })),
  };
  for (const captain of ['Jo', 'Al']) assert.ok(textOf(winnersReport(contest, LETTER)).includes(`Ash (${captain})`));
});

test('a team’s report strikes the dropped card, and names no judge, rival, number or contact', () => {
  const scored = withTeamNames(contestOf({ Ribs: [`565 ${times(5, '999')}`, times(6, '777')] }), ['Ash', 'Birch']);
  const secret = { captainName: 'Secret', address: 'Secret', phone: 'Secret', email: 'Secret', notes: 'Secret' };
  const contest: Contest = {
    ...scored,
    teams: scored.teams.map((team) => ({ ...team, ...secret })),
    judges: scored.judges.map((judge) => ({ ...judge, name: 'Secret' })),
  };
  const report = teamReport(contest, LETTER, contest.teams[0].id);
  assert.deepEqual(htmlOf(report).match(/(?<=<s>)[^<]+/g), ['5', '6', '5', '22.2972']);
  assert.doesNotMatch(textOf(report), /Secret|Birch|101|Seat \d/);
});

test('a team’s report marks a penalty and an averaged card', () => {
  const scored = named(['999']);
  const box = boxRef(scored, 'Ribs', 101);
  const contest = updateEntry(setRuling(scored, box, { kind: 'penalty', criteria: ['taste'] }), box, (entry) => ({
    ...entry,
    cards: entry.cards.map((card, index) => ({ ...card, averaged: index === 2 })),
  }));
  const text = textOf(teamReport(contest, LETTER));
  assert.match(text, /Penalty: every card counts as 1 on taste · \* Lost card, averaged/);
  assert.match(text, /Card \d\* .* Taste 1 1 1 1 1 1/);
});

test('slips run by category, table and seat, and only the key ties numbers to teams', () => {
  const contest = withTeamNames(unscoredContest(7, { rules: rulesWith({ judgesPerEntry: 2 }, ['Ribs', 'Pork']) }), [
    'Ash',
  ]);
  const seats = ['1, seat 1', '1, seat 2', '2, seat 1', '2, seat 2'];
  const expected = ['Ribs', 'Pork'].flatMap((category) => seats.map((seat) => `${category} · Table ${seat}`));
  for (const judges of [contest.judges, []]) {
    assert.deepEqual(textOf(judgesSlips({ ...contest, judges }, LETTER)).match(/\w+ · Table \d, seat \d/g), expected);
  }
  assert.equal(textOf(boxLabels(contest, LETTER)).match(/10\d (Ribs|Pork)/g).length, 14);
  assert.deepEqual(
    KIT.map((make) => textOf(make(contest, LETTER)).includes('Ash')),
    [false, false, true],
  );
});

test('the paper follows the region', () => {
  assert.deepEqual(
    ['US', 'CA', 'GB', 'AU'].map((region) => paperFor(region).name),
    ['letter', 'letter', 'A4', 'A4'],
  );
});
