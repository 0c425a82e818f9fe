import { Refusal } from '../base/refusal';

/** Why stored data cannot be read. */
export type Problem = 'damaged' | 'newer';

/** `restored` came back from its second copy. `shortened` lost its latest changes. `lost` left no trace. */
export type Outcome = Problem | 'restored' | 'shortened' | 'lost' | 'notCopied';

/** Something that the user must be told about their stored data. */
export interface Mishap {
  readonly subject: 'directory' | 'settings' | 'ruleSet' | { readonly contestName: string };
  readonly outcome: Outcome;
}

/** The device would not take a write. What was stored before is intact. */
export class StorageFull extends Refusal {
  constructor(advice: string) {
    super('Not saved', advice);
  }
}

/** A tab that waits for its turn has no room at all. */
export class InUseElsewhere extends StorageFull {
  constructor() {
    super('The app is in use in another tab. Choose Use here, then try again.');
  }
}

export const unreadable = (problem: Problem): Refusal =>
  problem === 'newer'
    ? new Refusal('Update the app', 'This was stored by a newer version of the app. It has been left untouched.')
    : new Refusal(
        'This contest is damaged',
        'Its stored data cannot be read. Import its contest file to bring it back.',
      );

/** For a write that nothing depends on, because it is made again when next needed. Says whether it went through. */
export function ifRoom(write: () => void): boolean {
  try {
    write();
    return true;
  } catch (error) {
    if (error instanceof StorageFull) return false;
    throw error;
  }
}
