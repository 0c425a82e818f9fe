import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { teamOf } from '../../contest/lookup';
import { distinctName } from '../../contest/teams/namesakes';
import type { Count } from '../../contest/votes/counts';
import { useAttempt } from '../../hooks/useAttempt';
import { useStableCallback } from '../../hooks/useStableCallback';
import { currentContest } from '../../stores/contests/contests';
import { confirm, notify } from '../../stores/prompts';
import { putCounts, saveTyped, zerosFor } from '../../stores/votes/counts';
import { keepTyped, typedCounts } from '../../stores/votes/typedCounts';
import { countOf, formatCount, listOf } from '../../text/wording';

const textsIn = (categoryId: string): ReadonlyMap<string, string> =>
  new Map(
    typedCounts(currentContest())
      .filter((typed) => typed.categoryId === categoryId)
      .map(({ teamId, text }) => [teamId, text]),
  );

const nameOf = (teamId: string) => distinctName(currentContest().teams, teamOf(currentContest(), teamId));

function describeUndo([first, ...others]: readonly Count[]): string {
  if (!first || others.length > 0) return `${countOf(others.length + 1, 'count')} undone`;
  return `${nameOf(first.teamId)} is back to ${first.count === undefined ? 'no count' : formatCount(first.count)}`;
}

/** A visit to one vote's list: what is typed, saving it, and stepping back through the saves. */
export function useCountKeying(categoryId: string) {
  const attempt = useAttempt();
  const [texts, setTexts] = useState(() => textsIn(categoryId));
  const [steps, setSteps] = useState<readonly (readonly Count[])[]>([]);

  // Text that an earlier visit left may be half of a number, so only Next on its own field saves it.
  const [typedInVisit] = useState(() => new Set<string>());

  const step = (change: () => readonly Count[]) =>
    attempt(() => {
      const replaced = change();
      if (replaced.length > 0) setSteps((earlier) => [...earlier, replaced]);
      setTexts(textsIn(categoryId));
    });

  const type = useStableCallback((teamId: string, text: string) => {
    typedInVisit.add(teamId);
    keepTyped(currentContest(), { categoryId, teamId, text });
    setTexts(textsIn(categoryId));
  });

  const save = (teamId?: string) =>
    step(() => saveTyped(categoryId, teamId === undefined ? [...typedInVisit] : [teamId]));
  const leave = useStableCallback(save);

  // A field that is taken off the screen does not blur.
  useFocusEffect(useCallback(() => () => leave(), [leave]));

  async function zeroTheRest() {
    if (!save()) return;
    const zeros = zerosFor(currentContest(), categoryId);
    const title = `Set ${countOf(zeros.length, 'team')} to 0?`;
    const message = 'They have no count yet. A team with 0 is ranked with the others.';
    if (zeros.length > 0 && (await confirm({ title, message, confirmLabel: 'Set to 0' }))) step(() => putCounts(zeros));
  }

  /** Says whether to leave. A field that is not saved may be out of sight. */
  async function finish(): Promise<boolean> {
    if (!save()) return false;
    const waiting = [...textsIn(categoryId).keys()].map(nameOf);
    if (waiting.length === 0) return true;
    const title = `Leave ${countOf(waiting.length, 'count')} unsaved?`;
    return confirm({ title, message: `What is typed for ${listOf(waiting)} is in no result.`, confirmLabel: 'Leave' });
  }

  const undo = () =>
    attempt(() => {
      const last = steps.at(-1);
      if (!last) return;
      putCounts(last);
      setSteps(steps.slice(0, -1));
      setTexts(textsIn(categoryId));
      notify({ message: describeUndo(last) });
    });

  return { texts, type, save, leave, zeroTheRest, finish, undo, canUndo: steps.length > 0 };
}
