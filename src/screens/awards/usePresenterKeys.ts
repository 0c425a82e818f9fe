/** Only a browser has keys to listen to. */
export const usePresenterKeys: (move: (by: -1 | 1) => void) => void = () => undefined;
