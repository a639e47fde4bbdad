import type { Match } from '@/game/replay';
import type { Standing } from '@/game/standing';
import { waitOf, type Wait } from '@/game/timers';
import { usePresent } from '@/hooks/use-store';

/** How long a player who is due back has to go, kept up to date. */
export function useWait(match: Match, standing: Standing): Wait | null {
  return usePresent((present) => waitOf(match, standing, present));
}
