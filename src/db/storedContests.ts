import type { z } from 'zod';

import { remember } from '../base/remember';
import { rosterOf } from '../contest/teams/teamDetails';
import type { Contest } from '../contest/types';
import { packContest, type StoredContest, unpackContest } from './contestFormat';
import { type ContestIndex } from './contestIndex';
import { editionsOf, FIRST_EDITION } from './contestSlots';
import type { ContestStores } from './contestStores';
import { unreadable } from './problems';

export interface ContestWrite {
  /** The contest as last read or written. Null for a new one or an import, which sets aside whatever it displaces. */
  readonly before: Contest | null;
  readonly after: Contest;
  /** `after` is the replaced copy, which changes places with the contest. */
  readonly swapsBack?: boolean;
}

const unpackOnce = remember(unpackContest);

function unpackReplaced(stored?: StoredContest): Contest | undefined {
  try {
    return stored?.replaced ? unpackOnce(stored.replaced) : undefined;
  } catch {
    // A damaged spare must not take the contest with it.
    return undefined;
  }
}

/** The contests that are not deleted, by id. */
export function storedContests(stores: ContestStores, index: ContestIndex) {
  const storedAs = (id: string) => stores.live(id).state().stored;

  function write({ before, after, swapsBack }: ContestWrite): void {
    const store = stores.live(after.id);
    const { stored, problem } = store.state();
    if (problem === 'newer') throw unreadable(problem);
    if (before || !(stored ?? problem)) return store.write({ replaced: null, ...stored, contest: after });
    const [current, replaced] = editionsOf(stored);
    store.write({
      contest: after,
      replaced: stored ? packContest(stored.contest) : null,
      editions: [swapsBack ? replaced : store.slots.unusedEdition(stored), current],
    });
  }

  return {
    write,
    read(id: string): Contest | undefined {
      const { stored, problem } = stores.live(id).state();
      if (problem) throw unreadable(problem);
      return stored?.contest;
    },
    readIntact: (id: string) => storedAs(id)?.contest,
    readReplaced: (id: string) => unpackReplaced(storedAs(id)),
    rosterOf: (id: string): readonly string[] =>
      index.roster(stores.liveName(id)) ?? rosterOf(storedAs(id)?.contest ?? { teams: [] }),
    revisionOf: (id: string) => stores.live(id).log.read().revision,
    slot: <Value>(id: string, name: string, schema: z.ZodType<Value>) =>
      stores.live(id).slots.slot(editionsOf(storedAs(id))[0], name, schema),
    lastingSlot: <Value>(id: string, name: string, schema: z.ZodType<Value>) =>
      stores.live(id).slots.slot(FIRST_EDITION, name, schema),
    safetyCopy(id: string): () => void {
      const { stored, problem } = stores.live(id).state();
      return () => {
        if (stored) stores.live(id).write(stored);
        else if (!problem) stores.erase(stores.liveName(id));
      };
    },
  };
}
