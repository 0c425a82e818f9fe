import { useEffect } from 'react';
import { create } from 'zustand';

import { useStableCallback } from '../../hooks/useStableCallback';

const useStore = create<{ readonly takeBack: (() => void) | null }>(() => ({ takeBack: null }));

/** While a value is half made on the wheel, the way to drop it. Undo takes that back before any score. */
export const useHalfMade = (): (() => void) | null => useStore(({ takeBack }) => takeBack);

export function useOfferToUndo(isHalfMade: boolean, clear: () => void): void {
  const takeBack = useStableCallback(clear);
  useEffect(() => {
    if (!isHalfMade) return;
    useStore.setState({ takeBack });
    return () => useStore.setState({ takeBack: null });
  }, [isHalfMade, takeBack]);
}
