import { useJustMounted } from '@/components/layout/useJustMounted';

const GUARD_MS = 250;

/** True while a tap can only be the second half of one meant for the screen before. */
export function useTapGuard(): boolean {
  return useJustMounted(GUARD_MS);
}
