import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { confirm } from '../stores/prompts';

export const confirmDiscard = (title: string): Promise<boolean> =>
  confirm({ title, confirmLabel: 'Discard', tone: 'danger', dismissLabel: 'Keep editing' });

/**
 * Asks before any way out of the screen while there is unsaved input.
 * Returns a function to call after a save, just before leaving.
 */
export function useDiscardGuard(unsaved: boolean, title = 'Discard changes?', onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(unsaved, ({ data }) => {
    if (released.current) return navigation.dispatch(data.action);
    void confirmDiscard(title).then((discard) => {
      if (!discard) return;
      onDiscard?.();
      navigation.dispatch(data.action);
    });
  });
  return useCallback(() => {
    released.current = true;
  }, []);
}
