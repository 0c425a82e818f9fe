import { planTables } from '../src/contest/plan/planTables';
import { setDoubleBlind } from '../src/contest/teams/doubleBlind';
import type { Contest } from '../src/contest/types';
import { context } from './contests';

/** Double-blind, with a table plan: a contest that has every part of the kit. */
export const withWholeKit = (contest: Contest): Contest => planTables(setDoubleBlind(contest, true, context));
