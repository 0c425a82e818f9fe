import type { IconName } from '../../components/Icon';

export interface Passage {
  readonly heading: string;
  readonly text: string;
  /** A worked sum: each line's label and figure. */
  readonly example?: readonly (readonly [string, string])[];
}

export interface Article {
  readonly title: string;
  readonly icon: IconName;
  readonly passages: readonly Passage[];
}
