import type { captureRef as capture } from 'react-native-view-shot';

/** In a browser it brings a whole page renderer along, so it is loaded only when it is wanted. */
export const captureRef: typeof capture = async (view, options) =>
  (await import('react-native-view-shot')).captureRef(view, options);
