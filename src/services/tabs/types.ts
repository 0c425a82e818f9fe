/** Whether this tab is the one that writes. `taking` is the moment between Use here and the other tab's stopping. */
export type Turn = 'starting' | 'writing' | 'waiting' | 'taking';

export interface Tabs {
  /** Takes the turn if it is free, or else waits for it. `hasInput` answers another tab that wants it. */
  join(hasInput: () => boolean): void;
  /** Takes the turn from another tab. Where that one has input that would be lost, `agrees` decides. */
  takeOver(agrees: () => Promise<boolean>): Promise<void>;
}
