import { create } from 'zustand';

export interface Job {
  readonly title: string;
  readonly done: number;
  readonly total: number;
  readonly cancel: () => void;
}

/** The long job that is running, if any. */
export const useJob = create<{ job: Job | null }>(() => ({ job: null }));

/** Works through items in order, reporting progress, and stops once the job is cancelled. */
type EachOf = <Item, Result>(
  items: readonly Item[],
  work: (item: Item) => Result | Promise<Result>,
) => Promise<Result[]>;

/** How long work may hold the thread before the screen and the Cancel button get a turn. */
const SLICE_MS = 50;

/** Runs one cancellable job at a time. Gives undefined on a cancel, and while another is running. */
export async function runJob<Result>(
  title: string,
  work: (eachOf: EachOf) => Promise<Result>,
): Promise<Result | undefined> {
  if (useJob.getState().job) return undefined;
  let isCancelled = false;
  let giveUp: (nothing: undefined) => void;
  const cancelled = new Promise<undefined>((resolve) => (giveUp = resolve));
  const cancel = () => {
    isCancelled = true;
    giveUp(undefined);
  };
  const show = (done: number, total: number) => {
    if (isCancelled) throw new Error('The job was cancelled.');
    useJob.setState({ job: { title, done, total, cancel } });
  };

  const eachOf: EachOf = async (items, step) => {
    const results = [];
    let sliceEnd = 0;
    for (const item of items) {
      if (isCancelled || Date.now() > sliceEnd) {
        show(results.length, items.length);
        await new Promise((resume) => setTimeout(resume));
        sliceEnd = Date.now() + SLICE_MS;
      }
      results.push(await step(item));
    }
    show(items.length, items.length);
    return results;
  };

  show(0, 0);
  try {
    // A cancel wins at once, even over a render that cannot be stopped, and what the work does next is ignored.
    return await Promise.race([cancelled, work(eachOf)]);
  } finally {
    useJob.setState({ job: null });
  }
}
