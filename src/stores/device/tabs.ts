import { create } from 'zustand';

import { onTurn } from '../../services/deviceRepository';
import { tabs, useTurn } from '../../services/tabs/turn';
import { useOpenContest } from '../contests/commit';
import { hasUnsaved, useKeyingStore } from '../keying/state';
import { confirm, usePrompts } from '../prompts';

/** Whether a form holds typing that it has not saved. */
export const useFormIsOpen = create(() => false);

/** Unsaved scores are stored as they are keyed and go along to the other tab, unless the store is full. */
function hasInput(): boolean {
  const { keying } = useKeyingStore.getState();
  return useFormIsOpen.getState() || (keying !== null && hasUnsaved(keying) && !keying.draftKept);
}

/** For the life of the app. Each turn starts afresh, since nothing that was on offer in the last one still holds. */
export function watchOtherTabs(): void {
  onTurn(() => useOpenContest.setState({ contest: null }));
  useTurn.subscribe(() => usePrompts.setState(usePrompts.getInitialState()));
  tabs.join(hasInput);
}

export const takeOverHere = (): Promise<void> =>
  tabs.takeOver(() =>
    confirm({
      title: 'The other tab has unsaved changes',
      message: 'Go back to that tab to save them first, or discard them and go on here.',
      confirmLabel: 'Discard and use here',
      tone: 'danger',
    }),
  );
