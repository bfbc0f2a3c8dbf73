/** A browser has no store. In development and in the test build, Metro puts `standIn.ts` in this file's place. */
export const tipService = null;
export const tipStandIn = null;
