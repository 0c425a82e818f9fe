import { type Chain, mend, outcomeOf, patchKey, patchRevisions, readChain, SNAPSHOT_KEY } from './chain';
import { ifRoom, type Outcome, type Problem, unreadable } from './problems';
import { seal } from './record';
import type { Shelf } from './shelf';

/** How one kind of value becomes a snapshot and patches. */
export interface Format<Value, Packed, Patch> {
  pack(value: Value): Packed;
  /** Undefined where the change needs a new snapshot. */
  diff(before: Value, after: Value): Patch | undefined;
  unpack(packed: Packed, patches: readonly Patch[]): Value;
}

// Set afresh before each snapshot, so that another tab can notice one without reading it.
const EPOCH_KEY = 'epoch';

// Folding waits for patches in proportion to the snapshot, so its cost per Save does not grow with the contest.
const FOLD_AT_SHARE = 0.25;
const FOLD_AT_LEAST = 20_000;

interface Loaded<Value> {
  value: Value | undefined;
  problem: Problem | undefined;
  revision: number;
  epoch: string | undefined;
  /** How much more patch text is allowed before folding. */
  headroom: number;
  unmended: Chain | undefined;
}

const headroomAfter = (snapshot = '') => Math.max(FOLD_AT_LEAST, snapshot.length * FOLD_AT_SHARE);

/** One value, stored so that every change is a single write, and kept in memory once read. */
export class Log<Value> {
  private loaded: Loaded<Value> | undefined;
  private readonly uncopied = new Set<string>();
  private needsUpkeep = false;

  constructor(
    private readonly shelf: Shelf,
    private readonly format: Format<Value, unknown, unknown>,
    private readonly report: (outcome: Outcome, value: Value | undefined) => void,
  ) {}

  get isLoaded(): boolean {
    return this.loaded !== undefined;
  }

  /** The value is the same object until it is written, by this tab or another. */
  read(): Readonly<Pick<Loaded<Value>, 'value' | 'problem' | 'revision'>> {
    return this.current();
  }

  write(value: Value): void {
    const loaded = this.writable();
    const patch = loaded.value && this.format.diff(loaded.value, value);
    const revision = loaded.revision + 1;
    if (patch) {
      const text = seal(patch);
      this.set(patchKey(revision), text);
      loaded.headroom -= text.length;
    } else this.writeSnapshot(loaded, value, revision);
    Object.assign(loaded, { value, revision, problem: undefined });
  }

  forget(): void {
    this.loaded = undefined;
  }

  /** The value is gone once this returns. Its patches are left for the caller to clear. */
  erase(): void {
    this.forget();
    this.shelf.main.remove(EPOCH_KEY);
    this.shelf.main.remove(SNAPSHOT_KEY);
  }

  /** The work that a Save does not wait for: folding patches, and the second copy. */
  upkeep(): void {
    if (!this.needsUpkeep) return;
    ifRoom(() => this.fold());
    this.needsUpkeep = false;
    if (!ifRoom(() => this.updateCopy())) this.report('notCopied', this.loaded?.value);
  }

  private current(): Loaded<Value> {
    return this.loaded && this.isCurrent(this.loaded) ? this.loaded : this.load();
  }

  private isCurrent({ epoch, revision, problem, unmended }: Loaded<Value>): boolean {
    const { main } = this.shelf;
    if (main.get(EPOCH_KEY) !== epoch) return false;
    // What lies beyond a broken chain is not news.
    return problem !== undefined || unmended !== undefined || main.get(patchKey(revision + 1)) === undefined;
  }

  private load(): Loaded<Value> {
    const epoch = this.shelf.main.get(EPOCH_KEY);
    const chain = readChain(this.shelf);
    if (chain === 'newer') {
      this.report('newer', undefined);
      this.loaded = { value: undefined, problem: 'newer', revision: 0, epoch, headroom: 0, unmended: undefined };
      return this.loaded;
    }
    const { snapshot, patches, revision } = chain;
    const outcome = outcomeOf(chain);
    const changes = patches.map(({ data }) => data);
    const loaded: Loaded<Value> = {
      value: snapshot && this.format.unpack(snapshot.data.value, changes),
      problem: outcome === 'damaged' ? outcome : undefined,
      revision,
      epoch,
      headroom: patches.reduce((left, { text }) => left - text.length, headroomAfter(snapshot?.text)),
      unmended: chain.borrowed.size + chain.strays.length > 0 ? chain : undefined,
    };
    this.loaded = loaded;
    for (const key of chain.uncopied) this.touch(key);
    // A full store can still be read and exported. With no snapshot, the damage stays on show until a write.
    if (snapshot) ifRoom(() => this.mend(loaded));
    if (outcome) this.report(outcome, loaded.value);
    return loaded;
  }

  private writable(): Loaded<Value> {
    const loaded = this.current();
    if (loaded.problem === 'newer') throw unreadable('newer');
    this.mend(loaded);
    return loaded;
  }

  private mend(loaded: Loaded<Value>): void {
    if (!loaded.unmended) return;
    this.newEpoch(loaded);
    mend(this.shelf, loaded.unmended);
    loaded.unmended = undefined;
  }

  private newEpoch(loaded: Loaded<Value>): void {
    const epoch = Math.random().toString(36);
    this.shelf.main.set(EPOCH_KEY, epoch);
    loaded.epoch = epoch;
  }

  private writeSnapshot(loaded: Loaded<Value>, value: Value, revision: number): void {
    const text = seal({ revision, value: this.format.pack(value) });
    this.newEpoch(loaded);
    this.set(SNAPSHOT_KEY, text);
    loaded.headroom = headroomAfter(text);
    const folded = patchRevisions(this.shelf.main).filter((each) => each <= revision);
    ifRoom(() => {
      for (const key of folded.map(patchKey)) {
        this.shelf.main.remove(key);
        this.touch(key);
      }
    });
  }

  private fold(): void {
    const { loaded } = this;
    if (!loaded?.value || loaded.headroom > 0 || loaded.unmended || !this.isCurrent(loaded)) return;
    // So that a full store is not asked again after every Save.
    loaded.headroom = FOLD_AT_LEAST;
    this.writeSnapshot(loaded, loaded.value, loaded.revision);
  }

  private set(key: string, text: string): void {
    this.shelf.main.set(key, text);
    this.touch(key);
  }

  private touch(key: string): void {
    this.uncopied.add(key);
    this.needsUpkeep = true;
  }

  /** In the order of writing, so that the copy is a whole chain wherever this stops. */
  private updateCopy(): void {
    const { main, copy } = this.shelf;
    for (const key of this.uncopied) {
      const text = main.get(key);
      if (text === undefined) copy.remove(key);
      else copy.set(key, text);
      this.uncopied.delete(key);
    }
  }
}
