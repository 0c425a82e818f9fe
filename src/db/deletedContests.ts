import type { Contest } from '../contest/types';
import type { StoredContest } from './contestFormat';
import type { ContestStore } from './contestStore';
import type { ContestStores } from './contestStores';
import { ifRoom, unreadable } from './problems';
import type { Reserve } from './reserve';

/** Recently deleted. A contest there keeps its store, and with it its replaced copy and its slots. */
export function deletedContests(stores: ContestStores, reserve: Reserve) {
  function evenIfFull(write: () => void): void {
    if (!ifRoom(write)) reserve.spendOn(write);
  }

  function storedAt(key: string): StoredContest {
    const { stored, problem = 'damaged' } = stores.named(key).state();
    if (!stored) throw unreadable(problem);
    return stored;
  }

  function remove(id: string, at: string): string {
    const store = stores.live(id);
    if (store.isInUse()) evenIfFull(() => store.markDeleted(at));
    stores.moved(id);
    return store.name;
  }

  /** The contest is written before its mark goes, so that it comes back with its line of History if that fits. */
  function restoreInPlace(store: ContestStore, stored: StoredContest, at: string): void {
    const { id } = stored.contest;
    const rival = stores.live(id);
    ifRoom(() => evenIfFull(() => store.write(stored)));
    remove(id, at);
    try {
      store.unmark();
    } catch (error) {
      ifRoom(rival.unmark);
      throw error;
    }
  }

  function restoreAsCopy(from: ContestStore, { contest, replaced, editions }: StoredContest): void {
    const { id, name } = contest;
    const to = stores.live(id);
    try {
      from.slots.copyTo(to.name);
      to.write({ contest, editions, replaced: replaced && { ...replaced, setup: { ...replaced.setup, id, name } } });
    } catch (error) {
      ifRoom(() => stores.erase(to.name));
      throw error;
    }
    ifRoom(() => stores.erase(from.name));
  }

  return {
    remove,
    read: (key: string): Contest => storedAt(key).contest,
    restore(key: string, contest: Contest, at: string): void {
      const stored = storedAt(key);
      const restore = contest.id === stored.contest.id ? restoreInPlace : restoreAsCopy;
      restore(stores.named(key), { ...stored, contest }, at);
    },
  };
}
