import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boxRef, contestOf, rulesWith, scoredContest, times } from '../../testing/contests';
import {
  calledTo,
  htmlOf,
  LETTER,
  textOf,
  withEveryName,
  withNoOverall,
  withNoTurnIn,
  withPenalty,
  withTeamNames,
} from '../../testing/reports';
import { setRuling } from '../contest/cards/rulings';
import { updateEntry } from '../contest/entries';
import type { Contest } from '../contest/types';
import { announcerReport } from './announcer/announcerReport';
import { documentOf } from './document';
import { judgesReport } from './judges/judgesReport';
import { boxLabels } from './kit/boxLabels';
import { judgesSlips } from './kit/judgesSlips';
import { organizersKey } from './kit/organizersKey';
import { paperFor } from './paper';
import { teamReport } from './team/teamReport';
import { winnersReport } from './winners/winnersReport';

const RESULTS = [winnersReport, announcerReport, teamReport];
const KIT = [judgesSlips, boxLabels, organizersKey];

const named = (cards: string[], rules = {}) =>
  withTeamNames(contestOf({ Ribs: cards.map((card) => times(6, card)) }, rules), ['Ash', 'Birch', 'Cedar', 'Elm']);

test('whatever a user typed stays text in every report', () => {
  const markup = '</title><img src=x>';
  const criteria = rulesWith({}).criteria.map((criterion) => ({ ...criterion, label: markup }));
  const scored = withTeamNames(scoredContest(2, { name: markup, rules: rulesWith({ criteria }, [markup]) }), [markup]);
  const contest = { ...scored, judges: scored.judges.map((judge) => ({ ...judge, name: markup })) };
  for (const make of [...RESULTS, judgesReport, ...KIT]) {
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
  const contest = named(['999', '888', '777', '666']);
  const order = textOf(announcerReport(contest, LETTER, calledTo(contest, 3))).match(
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
  assert.match(textOf(winnersReport(contest, LETTER, { cut: null })), /Ribs .* – Ash No turn-in 0\.0000/);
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
  assert.match(
    text,
    /Ribs 1st of 1 88\.1120 .*\* Lost card, averaged from the others Penalty: every card counts as 1 on taste · The judges’ cards came to 180\.0000, so the penalty cost 91\.8880/,
  );
  assert.match(text, /Card \d\* .* Taste 9 9 9 9 9 9 9\.00 9\.00 9\.00/);
});

test('the paper follows the region', () => {
  assert.deepEqual(
    ['US', 'CA', 'GB', 'AU'].map((region) => paperFor(region).name),
    ['letter', 'letter', 'A4', 'A4'],
  );
});

test('no direction control that a user typed reaches a report', () => {
  const contest = withEveryName(scoredContest(3), 'Ash \u202e\u202d\u202b\u2067\u2069\u200f');
  for (const make of [...RESULTS, judgesReport, ...KIT]) {
    assert.doesNotMatch(documentOf(make(contest, LETTER), []), /\p{Bidi_Control}/u, make.name);
  }
});

test('the announcer’s champions start a page headed Overall, however few places are printed', () => {
  const contest = named(['999', '888', '777']);
  for (const cut of [1, 2, 3]) {
    const pages = announcerReport(contest, LETTER, calledTo(contest, cut)).pages.map((draw) => draw());
    assert.deepEqual(
      pages.map((page) => page.match(/Ribs|Overall|\w+ Champion/g)),
      [['Ribs'], ['Overall', 'Reserve Champion', 'Grand Champion']],
    );
  }
});

test('with nothing counting overall, no report speaks of overall', () => {
  const scored = withNoOverall(named(['999', '888', '777']));
  const contest = setRuling(scored, boxRef(scored, 'Ribs', 103), { kind: 'notEntered' });
  for (const make of RESULTS)
    assert.doesNotMatch(textOf(make(contest, LETTER)), /overall|champion|\b0\.0000/i, make.name);
});

test('a team with no entry that counts is told so, with no total', () => {
  const contest = withNoTurnIn(named(['999', '888']), 'Ribs', 102);
  assert.match(
    textOf(teamReport(contest, LETTER, contest.teams[1].id)),
    /Birch No overall place · No entry that counts/,
  );
});

test('a box with both rulings is reported as No turn-in, with its penalty overridden', () => {
  const contest = withNoTurnIn(withPenalty(named(['999', '888']), 'Ribs', 101, ['taste']), 'Ribs', 101);
  const text = textOf(teamReport(contest, LETTER, contest.teams[0].id));
  assert.match(text, /Ribs No turn-in 0\.0000 Penalty on taste, overridden by No turn-in/);
  assert.doesNotMatch(text, /counts as 1|Card 1/);
});

test('two teams of one name and no captain are told apart, and not by their turn-in numbers', () => {
  const twins = withTeamNames(scoredContest(2), ['Ash', 'Ash']);
  const contest = { ...twins, teams: twins.teams.map((team) => ({ ...team, captainName: '' })) };
  for (const make of [...RESULTS, organizersKey]) {
    assert.equal(new Set(textOf(make(contest, LETTER)).match(/Ash \(no\. [12]\)/g)).size, 2, make.name);
  }
  assert.doesNotMatch(textOf(winnersReport(contest, LETTER)), /\b10[12]\b(?!\.)/);
});
