import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { remember } from '../contest/remember';
import type { Contest } from '../contest/types';
import { contestFormat, packContest, type StoredContest, unpackContest } from './contestFormat';
import { contestIndex, type ContestSummary, outdatesIndex, rosterOf, summaryOf } from './contestIndex';
import type { Storage } from './keyValue';
import { Log } from './log';
import { ChangedElsewhere, type Finding, ifRoom, type Outcome, type Problem, unreadable } from './problems';
import { asideName, shelfOf } from './shelf';

export interface ContestChange {
  /** The contest as last read or written, or null for a new one or an import. */
  readonly before: Contest | null;
  readonly after: Contest;
}

const PREFIX = 'contest-';
const UNKNOWN = {
  name: 'Unreadable contest',
  date: '1970-01-01',
  createdAt: '',
  teamCount: 0,
  status: 'setup',
} as const;

const unpackOnce = remember(unpackContest);

function cached<Value>(known: Map<string, Value>, key: string, make: () => Value): Value {
  if (!known.has(key)) known.set(key, make());
  return known.get(key) as Value;
}

/** Each contest has a store of its own, so that damage to one cannot reach another. */
export function storedContests(storage: Storage, copies: Storage, report: (finding: Finding) => void) {
  const index = contestIndex(storage.open('index'));
  const names = new Map<string, string>();
  const logs = new Map<string, Log<StoredContest>>();

  // An imported id can be any text, and a store's name becomes a file name.
  const nameOf = (id: string) => cached(names, id, () => PREFIX + bytesToHex(sha256(utf8ToBytes(id))).slice(0, 20));
  // Slots are written on every touch of the wheel, so they stay out of the store that holds the cards.
  const slotsName = (id: string) => `slots-${nameOf(id)}`;

  function reportOn(name: string, outcome: Outcome, stored?: StoredContest): void {
    if (stored) index.put(name, stored.contest);
    report({ subject: { contestName: (stored?.contest ?? index.summary(name) ?? UNKNOWN).name }, outcome });
  }

  const logOf = (name: string) =>
    cached(logs, name, () => new Log(shelfOf(storage, copies, name), contestFormat, reportOn.bind(null, name)));

  function stateOf(name: string): { stored?: StoredContest; problem?: Problem } {
    const { value, problem } = logOf(name).read();
    // Listed, but with nothing in its store: the store was emptied.
    return { stored: value, problem: problem ?? (!value && index.summary(name) ? 'damaged' : undefined) };
  }

  function read(id: string): StoredContest | undefined {
    const { stored, problem } = stateOf(nameOf(id));
    if (problem) throw unreadable(problem);
    return stored;
  }

  function summarize(name: string): ContestSummary[] {
    const listed = index.summary(name);
    if (listed && !logs.get(name)?.isLoaded) return [listed];
    const { stored, problem } = stateOf(name);
    if (stored && !listed) index.put(name, stored.contest);
    if (stored) return [summaryOf(stored.contest)];
    if (!problem) return [];
    // With its id unreadable too, it goes by its store's name, so that it can still be deleted.
    if (!listed) names.set(name, name);
    return [{ ...(listed ?? { ...UNKNOWN, id: name }), problem }];
  }

  return {
    slotsName,
    list: (): ContestSummary[] =>
      [...new Set([...index.names(), ...storage.names(), ...copies.names()])]
        .filter((name) => name.startsWith(PREFIX))
        .flatMap(summarize),
    read: (id: string) => read(id)?.contest,
    readIntact: (id: string) => stateOf(nameOf(id)).stored?.contest,
    readReplaced(id: string): Contest | undefined {
      const replaced = stateOf(nameOf(id)).stored?.replaced;
      return replaced ? unpackOnce(replaced) : undefined;
    },
    rosterOf(id: string): readonly string[] {
      const name = nameOf(id);
      return index.roster(name) ?? rosterOf(stateOf(name).stored?.contest ?? { teams: [] });
    },
    revisionOf: (id: string) => logOf(nameOf(id)).read().revision,
    write({ before, after }: ContestChange, replaced?: Contest): void {
      const name = nameOf(after.id);
      const { stored, problem } = stateOf(name);
      if (problem === 'newer') throw unreadable(problem);
      if (before && before !== stored?.contest) throw new ChangedElsewhere();
      // Whatever an import displaces is kept, even where another tab has added to it since the user was asked.
      const displaced = before ? replaced : (stored?.contest ?? replaced);
      const reindex = outdatesIndex(stored?.contest, after);
      if (reindex) index.drop(name);
      logOf(name).write({ contest: after, replaced: displaced ? packContest(displaced) : (stored?.replaced ?? null) });
      if (reindex) index.put(name, after);
    },
    /** It only removes, so it works on a full store. */
    delete(id: string): void {
      const name = nameOf(id);
      // First, so that a deleted contest is never taken for a lost one.
      copies.destroy(name);
      index.drop(name);
      logOf(name).erase();
      logs.delete(name);
      ifRoom(() => [name, slotsName(id)].flatMap((each) => [each, asideName(each)]).forEach(storage.destroy));
    },
    check(id: string): void {
      const name = nameOf(id);
      const log = logOf(name);
      const wasLoaded = log.isLoaded;
      const { stored, problem } = stateOf(name);
      if (problem) reportOn(name, problem);
      if (!stored) return;
      index.put(name, stored.contest);
      // Nobody has asked for it, so it need not fill memory.
      if (!wasLoaded) log.forget();
    },
    upkeep: () => logs.forEach((log) => log.upkeep()),
  };
}
