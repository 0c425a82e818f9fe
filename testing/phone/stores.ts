// Drives the stores without their screens.
import { historyOf } from '../../src/contest/history/events';
import { boxBatch } from '../../src/contest/keying/batch';
import { keyValue } from '../../src/contest/keying/values';
import type { Contest } from '../../src/contest/types';
import { DEFAULT_SETTINGS } from '../../src/db/settings';
import { repository } from '../../src/services/deviceRepository';
import { commitDirectory } from '../../src/stores/contests/commit';
import { useContestList } from '../../src/stores/contests/contestList';
import { eraseContest } from '../../src/stores/contests/deleteContest';
import { changeSettings } from '../../src/stores/device/settings';
import { keepDraft } from '../../src/stores/keying/drafts';
import { usePrompts } from '../../src/stores/prompts';
import { removeRuleSet, savedRuleSets } from '../../src/stores/rules/ruleSets';
import { boxRef } from '../contests';

export function clearDevice() {
  for (const { key } of useContestList.getState().deleted) repository.eraseDeleted(key);
  useContestList.getState().contests.forEach(eraseContest);
  useContestList.setState({ deleted: [] });
  commitDirectory([]);
  for (const { id } of savedRuleSets()) removeRuleSet(id);
  changeSettings(DEFAULT_SETTINGS);
  usePrompts.setState({ questions: [], notice: null });
}

export const question = () => usePrompts.getState().questions[0];

/** Presses a button of the open dialog, and waits for the action that asked. */
export function answer<Result>(label: string, action: Promise<Result>): Promise<Result> {
  const { choices, dismissLabel = 'Cancel', settle } = question();
  const choice = choices.find((each) => each.label === label);
  if (!choice && label !== dismissLabel) throw new Error(`The dialog has no ${label}.`);
  settle(choice?.answer);
  return action;
}

/** Leaves one value unsaved on a box of Chicken. */
export function keyUnsaved(contest: Contest, box: number) {
  const sheet = boxBatch({ ...contest, entries: new Map() }, boxRef(contest, 'Chicken', box), 1);
  keepDraft(contest, keyValue(contest, sheet, 9));
}

export const milestonesOf = (contest) => historyOf(contest).map(({ kind }) => kind);
