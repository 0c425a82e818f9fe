import { z } from 'zod';

import type { Directory } from '../directory/types';
import { patchKey } from './chain';
import { directoryFormat } from './directoryFormat';
import { Log } from './log';
import { ifRoom, type Outcome, unreadable } from './problems';
import { seal, wholeData } from './record';
import type { Reserve } from './reserve';
import type { Shelf } from './shelf';
import type { Slot } from './slots';

/** A contest's coming write, on which a change to the directory depends. */
export interface Condition {
  readonly contestId: string;
  readonly revision: number;
}

const CONDITION_KEY = 'condition';
const conditionSchema = z.object({ contestId: z.string(), revision: z.int(), key: z.string() });

const NO_TEAMS: Directory = [];

interface Surroundings {
  readonly shelf: Shelf;
  /** Says that there has been a directory. It is kept elsewhere, so that an emptied store is noticed. */
  readonly witness: Slot<true>;
  readonly reserve: Reserve;
  readonly isMet: (condition: Condition) => boolean;
  readonly report: (outcome: Outcome) => void;
}

/**
 * A change to a contest and the directory together writes the directory's patch first, under a condition.
 * The patch is invisible until the contest's own write lands, so that one write decides both.
 */
export function storedDirectory({ shelf, witness, reserve, isMet, report }: Surroundings) {
  const { main } = shelf;

  function unmetKey(): string | undefined {
    const condition = wholeData(main.get(CONDITION_KEY), conditionSchema);
    return condition && !isMet(condition) ? condition.key : undefined;
  }

  // Reading only looks away from such a patch, so that it works where nothing can be written.
  const visible = {
    ...main,
    get: (key: string) => (key === unmetKey() ? undefined : main.get(key)),
    keys() {
      const hidden = unmetKey();
      return main.keys().filter((key) => key !== hidden);
    },
  };
  const log = new Log({ ...shelf, main: visible }, directoryFormat, report);

  function read(): Directory {
    const { value, problem } = log.read();
    if (value && !witness.read()) ifRoom(() => witness.write(true));
    if (!value && !problem && witness.read()) {
      report('lost');
      ifRoom(() => witness.clear());
    }
    return value ?? NO_TEAMS;
  }

  /** Closes a condition left by an interrupted change. It must come before any other write to a contest. */
  function settle(): void {
    if (main.get(CONDITION_KEY) === undefined) return;
    const key = unmetKey();
    if (key) main.remove(key);
    main.remove(CONDITION_KEY);
  }

  function writeTogether(teams: Directory, condition: Condition, writeContest: () => void): void {
    // Only a patch can be taken back, and a patch needs a snapshot beneath it.
    if (!log.read().value) log.write(NO_TEAMS);
    const takeBack = log.bookmark();
    main.set(CONDITION_KEY, seal({ ...condition, key: patchKey(log.read().revision + 1) }));
    try {
      log.write(teams);
      writeContest();
    } catch (error) {
      takeBack();
      throw error;
    } finally {
      ifRoom(settle);
    }
  }

  function writeAlone(teams: Directory): void {
    if (teams.length > read().length) return log.write(teams);
    if (ifRoom(() => log.write(teams))) return;
    // Even a deletion's patch takes room, where a new snapshot gives some back.
    reserve.spendOn(() => {
      if (!ifRoom(() => log.rewrite(teams))) log.write(teams);
    });
  }

  return {
    settle,
    read,
    upkeep: () => log.upkeep(),
    write(teams: Directory, along?: { condition: Condition; write: () => void }): void {
      if (log.read().problem === 'newer') throw unreadable('newer');
      if (along) writeTogether(teams, along.condition, along.write);
      else writeAlone(teams);
      read();
    },
  };
}
