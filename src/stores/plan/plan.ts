import { planTables } from '../../contest/plan/planTables';
import { editContestWithUndo } from '../contests/contests';

export const makePlan = (): void => editContestWithUndo('Tables planned', planTables);
