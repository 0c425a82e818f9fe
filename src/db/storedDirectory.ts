import type { DirectoryTeam } from '../directory/types';
import { patchKey } from './chain';
import { directoryFormat } from './directoryFormat';
import { Log } from './log';
import { ChangedElsewhere, ifRoom, type Outcome, unreadable } from './problems';
import { seal, unseal } from './record';
import type { Shelf } from './shelf';

type Teams = readonly DirectoryTeam[];

/** A contest's coming write, on which a change to the directory depends. */
export interface Condition {
  readonly contestId: string;
  readonly revision: number;
}

const CONDITION_KEY = 'condition';
const NO_TEAMS: Teams = [];

/**
 * A change to a contest and the directory together writes the directory's patch first, under a condition.
 * The patch is invisible until the contest's own write lands, so that one write decides both.
 */
export function storedDirectory(
  shelf: Shelf,
  isMet: (condition: Condition) => boolean,
  report: (outcome: Outcome) => void,
) {
  const { main } = shelf;

  function unmetKey(): string | undefined {
    const record = unseal<Condition & { key: string }>(main.get(CONDITION_KEY));
    return record.state === 'whole' && !isMet(record.data) ? record.data.key : undefined;
  }

  // A reader only looks away from such a patch, since another tab may be halfway through its change.
  const visible = {
    ...main,
    get: (key: string) => (key === unmetKey() ? undefined : main.get(key)),
    keys() {
      const hidden = unmetKey();
      return main.keys().filter((key) => key !== hidden);
    },
  };
  const log = new Log({ ...shelf, main: visible }, directoryFormat, report);
  let lastRead: Teams | undefined;
  const current = () => log.read().value ?? NO_TEAMS;

  /** Closes a condition left by an interrupted change. It must come before any other write to a contest. */
  function settle(): void {
    if (main.get(CONDITION_KEY) === undefined) return;
    const key = unmetKey();
    if (key) main.remove(key);
    main.remove(CONDITION_KEY);
  }

  function writeTogether(teams: Teams, condition: Condition, writeContest: () => void): void {
    // Only a patch can be taken back, and a patch needs a snapshot beneath it.
    if (!log.read().value) log.write(NO_TEAMS);
    main.set(CONDITION_KEY, seal({ ...condition, key: patchKey(log.read().revision + 1) }));
    try {
      log.write(teams);
      writeContest();
    } catch (error) {
      log.forget();
      lastRead = current();
      throw error;
    } finally {
      ifRoom(settle);
    }
  }

  return {
    settle,
    check: () => void log.read(),
    upkeep: () => log.upkeep(),
    read: (): Teams => (lastRead = current()),
    write(teams: Teams, along?: { condition: Condition; write: () => void }): void {
      if (log.read().problem === 'newer') throw unreadable('newer');
      if (lastRead && lastRead !== current()) throw new ChangedElsewhere();
      if (along) writeTogether(teams, along.condition, along.write);
      else log.write(teams);
      lastRead = teams;
    },
  };
}
