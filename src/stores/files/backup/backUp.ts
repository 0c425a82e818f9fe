import { reasonOf, Refusal } from '../../../base/refusal';
import { readJson } from '../../../contest/file/json';
import { CONTEST_FILE_LIMIT } from '../../../contest/limits';
import type { Contest } from '../../../contest/types';
import { type Backup, backupFromJson, contestFromBackup, contestInBackup, writeBackup } from '../../../db/backup/file';
import type { ContestSummary } from '../../../db/repository';
import { repository } from '../../../services/deviceRepository';
import { editContext } from '../../../services/editContext';
import { shareFile } from '../../../services/shareFile';
import { calendarDateOf } from '../../../text/calendarDate';
import { fileName } from '../../../text/fileName';
import { countOf } from '../../../text/wording';
import { useContestList } from '../../contests/contestList';
import { useSettings } from '../../device/settings';
import { runJob } from '../../job';
import { unsavedIn } from '../../keying/drafts';
import { confirm } from '../../prompts';
import { savedRuleSets } from '../../rules/ruleSets';
import { directoryTeams } from '../../teams/directory';
import { describeTyped } from '../../votes/typedCounts';

/** A contest that could not be imported again is left out, so that it cannot spoil the file for the others. */
function gather({ id, name }: ContestSummary): { contest?: Contest; omission?: string } {
  const contest = repository.readIntact(id);
  if (!contest) return { omission: `${name} cannot be read, so it is left out.` };
  if (contest.isHelperCopy)
    return { omission: `${name} is left out, because this phone only helps with it. Exchange with its lead phone.` };
  try {
    contestFromBackup(contestInBackup(contest));
  } catch (error) {
    return { omission: `${name} is left out, because it could not be imported again. ${reasonOf(error)}` };
  }
  const unsaved = unsavedIn(contest).length;
  const typed = describeTyped(contest);
  const omissions = [
    unsaved > 0 && `${name} has ${countOf(unsaved, 'unsaved card')}. Only saved cards are in the file.`,
    typed && `In ${name}, ${typed}`,
  ];
  return { contest, omission: omissions.filter(Boolean).join(' ') || undefined };
}

/** The file, once the very checks that Import makes have passed it. */
function checkedFile(backup: Backup) {
  const bytes = new TextEncoder().encode(writeBackup(backup));
  try {
    // Its contests have been checked one by one.
    backupFromJson({ ...(readJson(bytes, { ...CONTEST_FILE_LIMIT, kind: 'A backup' }) as object), contests: [] });
  } catch (error) {
    const advice = 'Share your older contests one by one and delete them, then try again.';
    throw new Refusal("The backup can't be made", `It could not be imported again. ${reasonOf(error)} ${advice}`);
  }
  return bytes;
}

/** Hands one file with everything to the share sheet. It stores nothing, so it works when saving does not. */
export async function backUpEverything(): Promise<void> {
  const gathered = await runJob('Backing up', (eachOf) => eachOf(useContestList.getState().contests, gather));
  if (!gathered) return;
  const { now } = editContext();
  const contents = checkedFile({
    createdAt: now,
    contests: gathered.flatMap(({ contest }) => contest ?? []),
    directory: directoryTeams(),
    ruleSets: savedRuleSets(),
    settings: useSettings.getState(),
  });
  const message = gathered.flatMap(({ omission }) => omission ?? []).join('\n\n');
  const question = { title: 'Not everything is in the backup', message, confirmLabel: 'Back up anyway' };
  if (message && !(await confirm(question))) return;
  const name = fileName(`Contests backup ${calendarDateOf(new Date(now))}`, '.bbq-backup.json');
  await shareFile({ name, type: 'contest', contents });
}
