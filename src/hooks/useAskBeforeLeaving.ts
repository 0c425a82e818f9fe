import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { confirmDiscard } from '../stores/prompts';

/**
 * Asks before any way out of the screen while there is unsaved input.
 * Returns a function to call after a save, just before leaving.
 */
export function useAskBeforeLeaving(unsaved: boolean, title = 'Discard changes?', onDiscard?: () => void): () => void {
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

/** The same guard, for a form that goes back once it is saved. Returns the way back. */
export function useGuardedExit(...guard: Parameters<typeof useAskBeforeLeaving>): () => void {
  const navigation = useNavigation();
  const release = useAskBeforeLeaving(...guard);
  return () => {
    release();
    navigation.goBack();
  };
}
