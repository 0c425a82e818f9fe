import type { WheelKeys } from './input';

/** Only a browser has keys to listen to. */
export const useWheelKeys: (keys: WheelKeys) => void = () => undefined;
