/** A phone app carries its own files. */
export const keepForOffline = (): void => undefined;
