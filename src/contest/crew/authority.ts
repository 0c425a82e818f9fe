import { LeadNeeded, Refusal } from '../../base/refusal';
import { changedEntries, rulesChanged, setupChanged, textOf } from '../differences';
import { holdingsOf } from '../exchange/holdings';
import type { Contest, Entry } from '../types';
import { blindSetup } from './blindSetup';
import { leadName, leads } from './crew';

/** Only a copy with names is offered the lead. */
export const leadNeeded = (contest: Contest) =>
  new (contest.isHelperCopy ? Refusal : LeadNeeded)(
    'Only the lead phone can do this',
    `${leadName(contest)} leads this contest. Other phones key, correct and verify cards.`,
  );

const leadsPart = ({ rulings, count, arrivedAt }: Entry) => textOf([rulings, count, arrivedAt]);

/** The setup, rulings, votes and the desk are the lead's alone, so no two phones ever disagree about them. */
export function checkAuthority(before: Contest, after: Contest): void {
  if (leads(before)) return;
  const rules = changedEntries(before, after).some((entry) => leadsPart(entry.before) !== leadsPart(entry.after));
  const changesSetup = rulesChanged(before, after) || setupChanged({ ...before, rules: after.rules }, after);
  if (rules || changesSetup) throw leadNeeded(before);
}

const toldOf = ({ crew, ...contest }: Contest) =>
  textOf(blindSetup({ ...contest, crew: crew && { ...crew, revision: 0, held: [] } }));

/** Marks a change of setup as one that helpers must be sent. An Undo counts on from the same number. */
export function withRevision(before: Contest, after: Contest): Contest {
  if (!before.crew || !after.crew || !leads(after) || !setupChanged(before, after)) return after;
  const latest = Math.max(before.crew.revision, after.crew.revision);
  const revision = toldOf(before) === toldOf(after) ? latest : latest + 1;
  if (revision === after.crew.revision) return after;
  return { ...after, crew: { ...after.crew, revision, held: holdingsOf(before) } };
}
