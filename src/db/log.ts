import { type Chain, mend, outcomeOf, patchKey, patchRevisions, SNAPSHOT_KEY } from './chain';
import { ifRoom, type Outcome, type Problem, unreadable } from './problems';
import { seal, stepsFrom } from './record';
import { type Format, replay } from './replay';
import type { Shelf } from './shelf';

// Folding waits for patches in proportion to the snapshot, so its cost per Save does not grow with the contest.
const FOLD_AT_SHARE = 0.25;
const FOLD_AT_LEAST = 20_000;

interface Loaded<Value> {
  value: Value | undefined;
  problem: Problem | undefined;
  revision: number;
  /** How much more patch text is allowed before folding. */
  headroom: number;
  unmended: Chain | undefined;
  /** Still stored in an older version, which no patch may follow. */
  outdated?: boolean;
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

  /** The value is the same object until it is written. */
  read(): Readonly<Pick<Loaded<Value>, 'value' | 'problem' | 'revision'>> {
    return this.current();
  }

  write(value: Value): void {
    const loaded = this.writable();
    const patch = !loaded.outdated && loaded.value && this.format.diff(loaded.value, value);
    if (!patch) return this.rewrite(value);
    const text = seal(patch);
    const revision = loaded.revision + 1;
    this.set(patchKey(revision), text);
    this.loaded = { ...loaded, value, revision, headroom: loaded.headroom - text.length };
  }

  /** Writes the whole value in place of the snapshot, which needs no more room where it has shrunk. */
  rewrite(value: Value): void {
    this.writeSnapshot(value, this.writable().revision + 1);
  }

  /** Returns a way to forget the next patch, for a caller that removes it again. */
  bookmark(): () => void {
    const loaded = this.writable();
    return () => {
      this.loaded = loaded;
    };
  }

  forget(): void {
    this.loaded = undefined;
  }

  /** The value is gone once this returns. Its patches are left for the caller to clear. */
  erase(): void {
    this.forget();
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
    return this.loaded ?? this.load();
  }

  private load(): Loaded<Value> {
    const replayed = replay(this.shelf, this.format);
    if (replayed === 'newer') {
      this.report('newer', undefined);
      this.loaded = { value: undefined, problem: 'newer', revision: 0, headroom: 0, unmended: undefined };
      return this.loaded;
    }
    const { chain, value } = replayed;
    const { snapshot, patches, revision } = chain;
    const outcome = outcomeOf(chain);
    const loaded: Loaded<Value> = {
      value,
      problem: outcome === 'damaged' ? outcome : undefined,
      revision,
      headroom: patches.reduce((left, { text }) => left - text.length, headroomAfter(snapshot?.text)),
      unmended: chain.borrowed.size + chain.strays.length > 0 ? chain : undefined,
      outdated: snapshot && stepsFrom(snapshot.version, this.format.steps ?? {}).length > 0,
    };
    this.loaded = loaded;
    for (const key of chain.uncopied) this.touch(key);
    // A full store can still be read and exported. With no snapshot, the damage stays on show until a write.
    if (snapshot) ifRoom(() => this.upgrade(this.writable()));
    if (outcome) this.report(outcome, loaded.value);
    return this.current();
  }

  private writable(): Loaded<Value> {
    const loaded = this.current();
    if (loaded.problem === 'newer') throw unreadable('newer');
    this.mend(loaded);
    return loaded;
  }

  private mend(loaded: Loaded<Value>): void {
    if (!loaded.unmended) return;
    mend(this.shelf, loaded.unmended);
    loaded.unmended = undefined;
  }

  /** A newer version may be larger, so a browser's room is spent on it only when the value is next changed. */
  private upgrade({ outdated, value, revision }: Loaded<Value>): void {
    if (outdated && value !== undefined && this.shelf.hasCopy) this.writeSnapshot(value, revision);
  }

  /** One write takes the place of the old snapshot, and the old patches go only after it. */
  private writeSnapshot(value: Value, revision: number): void {
    const wasOutdated = this.loaded?.outdated;
    const text = seal({ revision, value: this.format.pack(value) });
    this.set(SNAPSHOT_KEY, text);
    this.loaded = { value, problem: undefined, revision, headroom: headroomAfter(text), unmended: undefined };
    const folded = patchRevisions(this.shelf.main).filter((each) => each <= revision);
    ifRoom(() => {
      // A browser tab that still runs version 1 looks again when this goes, and then leaves the contest alone.
      if (wasOutdated) this.shelf.main.remove('epoch');
      for (const key of folded.map(patchKey)) {
        this.shelf.main.remove(key);
        this.touch(key);
      }
    });
  }

  private fold(): void {
    const { loaded } = this;
    if (!loaded?.value || loaded.headroom > 0 || loaded.unmended || loaded.outdated) return;
    // So that a full store is not asked again after every Save.
    loaded.headroom = FOLD_AT_LEAST;
    this.writeSnapshot(loaded.value, loaded.revision);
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
