import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { View } from 'react-native';

import { captureRef } from './captureRef';

export interface Picture {
  /** As a data URI, no longer on either side than asked. It is never enlarged. */
  shrunk(longestSide: number, format: 'png' | 'jpeg'): Promise<string>;
}

/** Rejects where the device cannot decode it. */
export async function openPicture(bytes: Uint8Array, mimeType: string): Promise<Picture> {
  const original = await ImageManipulator.manipulate(`data:${mimeType};base64,${toBase64(bytes)}`).renderAsync();
  return {
    async shrunk(longestSide, format) {
      const scale = Math.min(1, longestSide / Math.max(original.width, original.height));
      const scaled = (side: number) => Math.max(1, Math.round(side * scale));
      const size = { width: scaled(original.width), height: scaled(original.height) };
      const small = await ImageManipulator.manipulate(original).resize(size).renderAsync();
      const saveAs = format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG;
      const { base64 } = await small.saveAsync({ format: saveAs, compress: 0.85, base64: true });
      return `data:image/${format};base64,${base64}`;
    },
  };
}

/** A PNG of a view, in the screen's own pixels. */
export const pngOf = async (view: View): Promise<Uint8Array<ArrayBuffer>> =>
  // iOS draws a view that is out of sight only by this way.
  fromBase64(await captureRef(view, { format: 'png', result: 'base64', useRenderInContext: true }));
