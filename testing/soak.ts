/** `npm run test:soak` runs the full count, and every other run the quick one. */
export const runs = (quick: number, full: number): number =>
  process.env.npm_lifecycle_event === 'test:soak' ? full : quick;
