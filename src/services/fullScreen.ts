/** A phone has no browser around the app to hide. */
export const setFullScreen: (on: boolean) => void = () => undefined;
