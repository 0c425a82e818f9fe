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
import { countOf, formatCount } from '../../text/wording';

const textsIn = (categoryId: string): ReadonlyMap<string, string> =>
  new Map(
    typedCounts(currentContest())
      .filter((typed) => typed.categoryId === categoryId)
      .map(({ teamId, text }) => [teamId, text]),
  );

function describeUndo([first, ...others]: readonly Count[]): string {
  if (!first || others.length > 0) return `${countOf(others.length + 1, 'count')} undone`;
  const contest = currentContest();
  const name = distinctName(contest.teams, teamOf(contest, first.teamId));
  return `${name} is back to ${first.count === undefined ? 'no count' : formatCount(first.count)}`;
}

/** A visit to one vote's list: what is typed, saving it, and stepping back through the saves. */
export function useCountKeying(categoryId: string) {
  const attempt = useAttempt();
  const [texts, setTexts] = useState(() => textsIn(categoryId));
  const [steps, setSteps] = useState<readonly (readonly Count[])[]>([]);

  const step = (change: () => readonly Count[]) =>
    attempt(() => {
      const replaced = change();
      if (replaced.length > 0) setSteps((earlier) => [...earlier, replaced]);
      setTexts(textsIn(categoryId));
    });

  const type = useStableCallback((teamId: string, text: string) => {
    keepTyped(currentContest(), { categoryId, teamId, text });
    setTexts(textsIn(categoryId));
  });

  const save = (teamId?: string) => step(() => saveTyped(categoryId, teamId));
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

  const undo = () =>
    attempt(() => {
      const last = steps.at(-1);
      if (!last) return;
      putCounts(last);
      setSteps(steps.slice(0, -1));
      setTexts(textsIn(categoryId));
      notify({ message: describeUndo(last) });
    });

  return { texts, type, save, leave, zeroTheRest, undo, canUndo: steps.length > 0 };
}
