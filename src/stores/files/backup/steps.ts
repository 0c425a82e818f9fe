import { withMilestone } from '../../../contest/history/record';
import { findById } from '../../../contest/lookup';
import { PRESETS } from '../../../contest/rules/presets';
import type { Contest, RuleSet } from '../../../contest/types';
import type { Backup } from '../../../db/backup/file';
import { sameContest, sameData } from '../../../db/backup/sameness';
import {
  compareTeams,
  type Difference,
  relinked,
  type TeamComparison,
  withMarksRestored,
} from '../../../db/backup/teams';
import { DEFAULT_SETTINGS, type Settings } from '../../../db/settings';
import { catchUp } from '../../../directory/newerDetails';
import { revised, withRecords } from '../../../directory/records';
import { seasonName } from '../../../directory/season/wording';
import type { Directory } from '../../../directory/types';
import { repository } from '../../../services/deviceRepository';
import { editContext } from '../../../services/editContext';
import { deviceLocale } from '../../../services/locale';
import { formatCalendarDate } from '../../../text/calendarDate';
import { countOf, listOf } from '../../../text/wording';
import { commitContest, commitDirectory } from '../../contests/commit';
import { cautionsOn, describeCopy } from '../../contests/copies';
import { changeSettings, useSettings } from '../../device/settings';
import { removeRuleSet, savedRuleSets, saveRuleSet } from '../../rules/ruleSets';
import { directoryTeams } from '../../teams/directory';
import { asReplacement, costOfReplacing } from '../importContest';

/** One thing in a backup that this device lacks, or has in another form. */
export interface RestoreStep {
  readonly title: string;
  readonly detail: string;
  /** `needed` cannot be left out. `replaces` is never made unless it is chosen. */
  readonly effect: 'needed' | 'adds' | 'replaces';
  /** Makes the change, and returns a way to take it back. */
  readonly run: () => () => void;
}

const NAMES_SHOWN = 5;

function storeRecords(records: Directory) {
  const before = directoryTeams();
  commitDirectory(withRecords(before, records));
  return () => commitDirectory(before);
}

function describeDifferences(differences: readonly Difference[]): string {
  const names = differences.slice(0, NAMES_SHOWN).map(({ record }) => record.name);
  const others = differences.length - names.length;
  return `The backup has other details for ${listOf(others > 0 ? [...names, countOf(others, 'other')] : names)}.`;
}

function teamSteps({ added, differences }: TeamComparison): RestoreStep[] {
  const steps: RestoreStep[] = [];
  if (added.length > 0) {
    const detail = countOf(added.length, 'new team');
    steps.push({ title: 'Team directory', detail, effect: 'needed', run: () => storeRecords(added) });
  }
  if (differences.length > 0) {
    steps.push({
      title: `Details of ${countOf(differences.length, 'team')}`,
      detail: describeDifferences(differences),
      effect: 'replaces',
      run: () => storeRecords(differences.map(({ record, details }) => revised(record, details, editContext().now))),
    });
  }
  return steps;
}

function markSteps(backup: Backup, teams: TeamComparison): RestoreStep[] {
  const marked = (directory: Directory) => withMarksRestored(backup.directory, teams, directory);
  if (marked([...directoryTeams(), ...teams.added]).length === 0) return [];
  const detail = 'Pairs that Find duplicates need not ask about again';
  return [
    { title: 'Teams marked Not the same', detail, effect: 'adds', run: () => storeRecords(marked(directoryTeams())) },
  ];
}

function contestSteps(contest: Contest, backup: Backup, teams: TeamComparison): RestoreStep[] {
  const own = repository.readIntact(contest.id);
  const { now } = editContext();
  // Merely opening a contest takes in the directory's edits, which makes it no different.
  if (own && sameContest(catchUp(own, directoryTeams(), now), catchUp(contest, backup.directory, now))) return [];
  const run = () => {
    const putBack = repository.safetyCopy(contest.id);
    const after = own ? asReplacement(contest) : withMilestone(contest, 'restored', editContext());
    commitContest({ before: null, after: relinked(after, backup, teams, directoryTeams()), bringsBack: true });
    return putBack;
  };
  if (!own) {
    const detail = `${formatCalendarDate(contest.date, deviceLocale)} · ${countOf(contest.teams.length, 'team')}`;
    return [{ title: contest.name, detail, effect: 'adds', run }];
  }
  const lines = [
    `On this device: ${describeCopy(own)}.`,
    `In the backup: ${describeCopy(contest)}.`,
    ...cautionsOn(own),
    ...costOfReplacing(own.id),
  ];
  return [{ title: own.name, detail: lines.join('\n'), effect: 'replaces', run }];
}

function ruleSetSteps(rules: RuleSet): RestoreStep[] {
  const own = findById(savedRuleSets(), rules.id);
  if (findById(PRESETS, rules.id) || sameData(own, rules)) return [];
  const run = () => {
    saveRuleSet(rules);
    return () => (own ? saveRuleSet(own) : removeRuleSet(rules.id));
  };
  return [{ title: (own ?? rules).name, detail: 'Rule set', effect: own ? 'replaces' : 'adds', run }];
}

function storeSettings(change: Partial<Settings>, own: Partial<Settings>) {
  changeSettings(change);
  return () => changeSettings(own);
}

function seasonSteps({ season }: Settings): RestoreStep[] {
  const { season: own } = useSettings.getState();
  if (!season || sameData(own, season)) return [];
  const detail = `${seasonName(season)} · ${countOf(season.contestIds.length, 'contest')}`;
  const run = () => storeSettings({ season }, { season: own });
  return [{ title: 'Season standings', detail, effect: own ? 'replaces' : 'adds', run }];
}

const withoutSeason = ({ season, ...others }: Settings) => others;

function settingsSteps(settings: Settings): RestoreStep[] {
  const [own, theirs] = [withoutSeason(useSettings.getState()), withoutSeason(settings)];
  if (sameData(own, theirs)) return [];
  const effect = sameData(own, DEFAULT_SETTINGS) ? 'adds' : 'replaces';
  return [
    { title: 'Settings', detail: 'Wheel, theme and default rule set', effect, run: () => storeSettings(theirs, own) },
  ];
}

/** What restoring would do, in the order in which it must be done. It stores nothing. */
export function stepsToRestore(backup: Backup): RestoreStep[] {
  const teams = compareTeams(backup.directory, directoryTeams());
  return [
    ...teamSteps(teams),
    ...markSteps(backup, teams),
    ...backup.contests.flatMap((contest) => contestSteps(contest, backup, teams)),
    ...backup.ruleSets.flatMap(ruleSetSteps),
    ...seasonSteps(backup.settings),
    ...settingsSteps(backup.settings),
  ];
}
