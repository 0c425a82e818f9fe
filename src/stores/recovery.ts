import { Refusal } from '../contest/refusal';
import { repository } from '../services/deviceRepository';
import { exportContest } from './exportContest';

/** Exports a contest without opening it, for when its screens cannot be shown. */
export async function exportStoredContest(id: string): Promise<void> {
  const contest = repository.readContest(id);
  if (!contest) throw new Refusal("This contest can't be exported", 'It is no longer on this device.');
  await exportContest(contest);
}
