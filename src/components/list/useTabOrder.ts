import type { RefObject } from 'react';

/** A phone moves its focus by where things are on screen, so recycled rows need no help. */
export function useTabOrder(_frame: RefObject<unknown>): void {}
