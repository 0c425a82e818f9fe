import type { captureRef as capture } from 'react-native-view-shot';

/** Its renderer finds the baseline of text with an inline image, which Tailwind's reset would make a block. */
const INLINE_IMAGES = 'img { display: inline }';

/** In a browser it brings a whole page renderer along, so it is started only when it is wanted. */
export const captureRef: typeof capture = async (view, options) => {
  const library = await import('react-native-view-shot');
  const style = Object.assign(document.createElement('style'), { textContent: INLINE_IMAGES });
  document.head.append(style);
  return library.captureRef(view, options).finally(() => style.remove());
};
