// Reports with divisions, a vote and every ruling. The figures are worked out beside `countyFair`.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boxRef } from '../../testing/contests';
import { countyFair } from '../../testing/countyFair';
import { A4, calledTo, htmlOf, LETTER, textOf, withPenalty } from '../../testing/reports';
import { setRuling } from '../contest/cards/rulings';
import type { Contest } from '../contest/types';
import { resultOf } from '../scoring/analysis/team';
import { announcerReport } from './announcer/announcerReport';
import { cardsCsv, standingsCsv } from './csv';
import { formatAverage } from './team/averages';
import { insightsOf } from './team/insights';
import { teamReport } from './team/teamReport';
import { winnersReport } from './winners/winnersReport';

const fair = countyFair();
const [ash, birch, cedar, dogwood, elm] = fair.teams.map(({ id }) => id);

const reportFor = (teamId: string, contest: Contest = fair) => textOf(teamReport(contest, LETTER, teamId));
const linesOf = (csv: string) => csv.slice(1).trimEnd().split('\r\n');

function assertHas(text: string, ...passages: string[]) {
  for (const words of passages) assert.ok(text.includes(words), `"${words}" is not in: ${text}`);
}

test('each division has a page of the Winners report, with its own champions', () => {
  const [pro, backyard, ...others] = winnersReport(fair, LETTER, { cut: null }).pages.map((page) =>
    textOf({ pages: [page] }),
  );
  assert.deepEqual(others, []);
  assertHas(
    pro,
    'Grand Champion · Pro Cedar 80.5600 Reserve Champion · Pro Ash 78.6300',
    'Ribs · Pro Place Team Total 1 Ash 54.5000 2 Cedar 54.5000 – Elm Disqualified 0.0000',
    'Crowd · Pro Place Team Count 1 Ash Shared place 1,250 1 Cedar Shared place 1,250 3 Elm 3',
  );
  assertHas(
    backyard,
    'Grand Champion · Backyard Birch 80.4300 Reserve Champion · Backyard Dogwood 64.9000',
    'Pie All divisions together Place Team Total 1 Dogwood 91.0000 2 Ash 85.0000 3 Birch 70.0000 Made',
  );
});

test('the announcer calls each category by division, and then each division’s champions', () => {
  const calls = announcerReport(fair, LETTER, calledTo(fair, 1)).pages.map((page) =>
    textOf({ pages: [page] })
      .match(/\w+ · (Pro|Backyard)|Pie|Grand|Reserve|Ash|Birch|Cedar|Dogwood|Elm/g)
      .join(' '),
  );
  assert.deepEqual(calls, [
    'Ribs · Pro Ash',
    'Ribs · Backyard Birch',
    'Steak · Pro Cedar',
    'Steak · Backyard Dogwood',
    'Pie Dogwood',
    'Crowd · Pro Ash Cedar',
    'Crowd · Backyard Dogwood',
    'Overall · Pro Reserve Champion · Pro Ash Grand Champion · Pro Cedar',
    'Overall · Backyard Reserve Champion · Backyard Dogwood Grand Champion · Backyard Birch',
  ]);
});

test('a team is compared with its own division, and with the entrants of an open category', () => {
  assertHas(
    reportFor(birch),
    'Birch 1st of 2 overall 80.4300 Division: Backyard · Grand Champion · 15.5300 ahead of 2nd',
    // Backyard's four cards give 33.5 for look and 34.5 for taste.
    'You Division Top ¼ Look 10 9.5 6.6 10 9.75 8.38 9.75 Taste 10 10 6.6 10 10.00 8.63 10.00',
    'Pie 3rd of 3 70.0000 All divisions together · 21.0000 behind 1st · 15.0000 behind 2nd',
    'You Field Top ¼ Crust 70 33.3 100 70.00 82.00 91.00',
    'Crowd 2nd of 2 0 Ranked by count · 7 behind 1st',
  );
  assert.doesNotMatch(reportFor(cedar), /Pie|Not entered/);
  for (const setting of [LETTER, A4]) assert.equal(teamReport(fair, setting).pages.length, 5);
});

test('the one change is a step on the criterion’s own scale, and climbs within the division', () => {
  // A point on look from both judges adds 1 to Birch's steak, which passes 21.90. A tenth on doneness adds 0.22.
  assertHas(insightsOf(fair, resultOf(fair, birch)).change, 'Steak look', 'from 2nd to 1st in that category.');
});

test('strengths go by share of the scale, so points out of 100 do not lead', () => {
  // Steak runs over 10.6 points and Pie over 100, so these are 6.6%, 3.1% and 3%.
  assert.deepEqual(insightsOf(fair, resultOf(fair, ash)).strengths, [
    'Steak doneness earned you 0.70 points over the division’s average.',
    'Steak look earned you 0.33 points over the division’s average.',
    'Pie crust earned you 3.00 points over the field’s average.',
  ]);
});

test('every chart shows the same share of its own scale', () => {
  // The division's doneness averages 8.83, so that axis starts at 8 and shows two thirds of 7 to 10.
  assertHas(
    reportFor(ash),
    'Doneness 9.2 9.1 8 10 9.15',
    'Look 4 4 2.3 5 4.00',
    'Taste 9.5 9 6.6 10',
    'Crust 85 33.3 100',
  );
});

test('a team’s charts are equally long, however many cards stand beside them', () => {
  const widths = htmlOf(teamReport(fair, LETTER, ash)).match(/<svg width="\d+"/g);
  assert.deepEqual([widths.length, new Set(widths).size], [5, 1]);
});

test('an average rounds half up', () => {
  assert.deepEqual([1.005, 9.075, 8.374].map(formatAverage), ['1.01', '9.08', '8.37']);
});

test('a ruling’s reason is on that team’s report and nowhere else', () => {
  assertHas(
    reportFor(elm),
    'Ribs Disqualified 0.0000 The judges’ cards came to 60.0000, and do not count Disqualified: Foil in the box',
    'Being disqualified, Ribs added nothing to your overall total.',
  );
  assertHas(
    reportFor(dogwood),
    'counts as 1 on look',
    'penalty cost 4.0000 Reason for the penalty: Garnish on the plate',
  );
  const others = [ash, birch, cedar].map((id) => reportFor(id));
  const posted = [winnersReport(fair, LETTER, { cut: null }), announcerReport(fair, LETTER)].map(textOf);
  assert.doesNotMatch([...others, ...posted, standingsCsv(fair), cardsCsv(fair)].join(), /Foil|Garnish/);
});

test('a ruling in a side category is reported too, and its reason stays text', () => {
  const contest = setRuling(fair, boxRef(fair, 'Pie', 101), { kind: 'disqualified', reason: '<img src=x>' });
  assertHas(reportFor(ash, contest), 'Pie Disqualified 0.0000', 'Disqualified: &lt;img src=x>');
});

test('the cards of a team that did not enter are in no average', () => {
  const contest = setRuling(fair, boxRef(fair, 'Pie', 104), { kind: 'notEntered' });
  assertHas(reportFor(birch, contest), 'Pie 2nd of 2', 'Crust 70 33.3 100 70.00 77.50 85.00');
});

test('a penalty names each criterion’s own lowest value', () => {
  const contest = withPenalty(fair, 'Steak', 101, ['doneness', 'look']);
  assertHas(reportFor(ash, contest), 'Steak 3rd of 3 16.4000', 'counts as 7 on doneness, and as 1 on look');
});

test('under double-blind numbers, nothing that a team is sent has a turn-in number', () => {
  const teams = fair.teams.map((team, index) => ({ ...team, teamNumber: 11 + index, turnInNumber: 7701 + index }));
  const contest = { ...fair, doubleBlind: true, teams };
  const reports = [winnersReport, announcerReport, teamReport].map((make) => make(contest, LETTER));
  const sent = [...reports, teamReport(contest, LETTER, ash)].map((report) => report.title + textOf(report));
  assert.doesNotMatch([...sent, standingsCsv(contest)].join(), /770\d|turn-in number/i);
  assertHas(reportFor(cedar, contest), 'Team 13 · Division: Pro');
  assertHas(standingsCsv(contest), 'Team,Team number,Total', 'Overall,Pro,1,Cedar,13,80.5600');
});

test('both CSVs name the division, and a count is a plain number', () => {
  const standings = linesOf(standingsCsv(fair));
  assert.deepEqual(
    standings.filter((line) => /^Category|^Pie|^Crowd,Pro|Disq/.test(line)),
    [
      'Category,Division,Place,Team,Turn-in number,Total,Note',
      'Ribs,Pro,,Elm,105,0.0000,Disqualified',
      'Pie,All divisions together,1,Dogwood,104,91.0000,',
      'Pie,All divisions together,2,Ash,101,85.0000,',
      'Pie,All divisions together,3,Birch,102,70.0000,',
      'Crowd,Pro,1,Ash,101,1250,Shared place',
      'Crowd,Pro,1,Cedar,103,1250,Shared place',
      'Crowd,Pro,3,Elm,105,3,',
    ],
  );
  assertHas(
    cardsCsv(fair),
    'Team,Division,Table,Seat,Judge,Look,Taste,Doneness,Crust,Weighted total',
    'Steak,101,Ash,Pro,1,1,,4,,9.1,,12.0100,Yes,,No',
    'Ribs,105,Elm,Pro,1,1,,10,10,,,,No,Disqualified,No',
  );
});
