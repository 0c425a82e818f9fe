import type { RefObject } from 'react';

/** Only a browser makes a fling of a drag that nothing scrolls with. */
export const useNoFling: (dragged: RefObject<boolean>) => void = () => undefined;
