import type { ReactElement } from 'react';
import { View } from 'react-native';

import { common } from '@/components/ui/common';
import { LiveText } from '@/components/ui/live-text';
import { SpellBar } from '@/components/ui/spell-bar';
import { Txt } from '@/components/ui/txt';
import { absenceText, storyOf } from '@/game/board';
import type { Present } from '@/game/clock';
import type { Match } from '@/game/replay';
import { isOn, secondsOnField, spellsOf, type Standing } from '@/game/standing';
import { halfTimeOf } from '@/game/summary';
import { clockText } from '@/game/time';
import { waitOf, waitText } from '@/game/timers';
import { dotted } from '@/game/wording';
import { usePresent } from '@/hooks/use-store';

function statusText(match: Match, standing: Standing, present: Present): string {
  const wait = waitOf(match, standing, present);
  return dotted(
    isOn(standing) ? 'On field' : absenceText(match, standing),
    wait && waitText(wait) + (standing.bin ? '' : ' real time'),
    `${clockText(secondsOnField(standing, present.played))} played`,
  );
}

function LiveBar({ match, standing }: { match: Match; standing: Standing }): ReactElement {
  const played = usePresent((present) => present.played);
  return <SpellBar spells={spellsOf(standing, played)} played={played} halfTime={halfTimeOf(match)} />;
}

/** A player's game so far, as a bar and in words. */
export function PlayerStory({ match, standing }: { match: Match; standing: Standing }): ReactElement {
  return (
    <View style={common.tight}>
      <LiveText kind="small" tone="muted" read={(present) => statusText(match, standing, present)} />
      <LiveBar match={match} standing={standing} />
      {standing.stints.length > 1 && (
        <Txt kind="small" tone="muted">
          {dotted(...storyOf(match, standing))}
        </Txt>
      )}
    </View>
  );
}
