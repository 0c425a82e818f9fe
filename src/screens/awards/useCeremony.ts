import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import type { Contest } from '../../contest/types';
import { roundsOf } from '../../scoring/ceremony';
import { marksUpTo, resume, stepsOf } from '../../scoring/ceremonySteps';
import { useCeremonyChoices } from '../../stores/awards/choices';
import { type AwardsProgress, awardsProgress, keepAwardsProgress } from '../../stores/awards/progress';

/** Where the ceremony stands. Every move is kept, so that it resumes after a restart. */
export function useCeremony(contest: Contest) {
  const choices = useCeremonyChoices(contest.id);
  const steps = useMemo(() => stepsOf(roundsOf(contest, choices)), [contest, choices]);
  const [progress, setProgress] = useState(() => awardsProgress(contest.id));
  const { position, hasMoved } = resume(steps, progress.marks);
  const navigation = useNavigation();
  const isOver = position > 0 && position === steps.length - 1;
  // Otherwise the real ceremony would open on the Grand Champion after a rehearsal.
  useEffect(() => {
    if (isOver)
      return navigation.addListener('beforeRemove', () => keepAwardsProgress(contest.id, { ...progress, marks: [] }));
  }, [isOver, navigation, contest.id, progress]);

  const keep = (change: Partial<AwardsProgress>) => {
    const changed = { ...progress, ...change };
    keepAwardsProgress(contest.id, changed);
    setProgress(changed);
  };
  return {
    steps,
    position,
    hasMoved,
    facesCrowd: progress.facesCrowd,
    goTo: (to: number) => steps[to] && keep({ marks: marksUpTo(steps, to) }),
    faceCrowd: (facesCrowd: boolean) => keep({ facesCrowd }),
  };
}

export type Ceremony = ReturnType<typeof useCeremony>;
