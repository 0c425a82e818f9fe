import type { Contest } from '../src/contest/types';
import { rulesWith, unscoredContest } from './contests';
import { withTeamNames } from './reports';

/** These teams, numbered from 101, in the judged categories and in a vote called Crowd. */
export function withVote(names: string[], judged = ['Ribs']): Contest {
  const contest = unscoredContest(names.length, { rules: rulesWith({}, judged) });
  const crowd = { id: 'crowd', name: 'Crowd', countsForOverall: false, kind: 'votes' } as const;
  const judges = judged.length > 0 ? contest.judges : [];
  return withTeamNames({ ...contest, judges, categories: [...contest.categories, crowd] }, names);
}
