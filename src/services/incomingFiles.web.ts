/** No other app can send a file to a web page. */
export const watchIncomingFiles = (): (() => void) => () => undefined;

export const noteLaunch = (): void => undefined;
