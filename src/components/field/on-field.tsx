import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CodeChip } from '@/components/ui/code-chip';
import { common } from '@/components/ui/common';
import { EmptyState } from '@/components/ui/empty-state';
import { Grid } from '@/components/ui/grid';
import { LiveText } from '@/components/ui/live-text';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { corner, palette, space } from '@/constants/tokens';
import { coveringFor, onFieldOf, playerLabel } from '@/game/board';
import { CODES } from '@/game/codes';
import type { Match } from '@/game/replay';
import { isOn, secondsOnField, type Standing } from '@/game/standing';
import { waitText } from '@/game/timers';
import type { Side } from '@/game/types';
import { useAppDispatch } from '@/hooks/use-store';
import { useWait } from '@/hooks/use-wait';
import { openEntry } from '@/store/entry-actions';

type TileProps = { match: Match; standing: Standing };

function ShirtTile({ match, standing }: TileProps): ReactElement {
  const dispatch = useAppDispatch();
  const { team, number, name } = standing.player;
  const covered = coveringFor(standing, match.squads[team])?.player.number;
  return (
    <Tap
      aria-label={playerLabel(match, standing)}
      onPress={() => dispatch(openEntry({ from: 'player', team, shirt: number }))}
      style={[styles.tile, common.outlined]}
    >
      <Txt kind="title">{number}</Txt>
      {!!name && (
        <Txt kind="small" numberOfLines={1} style={styles.name}>
          {name}
        </Txt>
      )}
      <LiveText
        kind={covered ? 'smallStrong' : 'small'}
        tone={covered ? 'ink' : 'muted'}
        read={({ played }) =>
          covered ? `for ${covered}` : `${Math.floor(secondsOnField(standing, played) / 60)} min`
        }
      />
    </Tap>
  );
}

/** An empty place in the grid, or under it a player who is due back to a place that is covered. */
function AbsentTile({ match, standing }: TileProps): ReactElement {
  const dispatch = useAppDispatch();
  const wait = useWait(match, standing);
  const { player, gap, reason, state } = standing;
  const code = state === 'bench' ? null : reason;
  const timing = wait && (gap && wait.after === 'left' ? wait.time : waitText(wait));
  return (
    <Tap
      aria-label={[playerLabel(match, standing), gap && 'empty place', timing].filter(Boolean).join(', ')}
      onPress={() => dispatch(openEntry({ from: 'place', team: player.team, shirt: player.number }))}
      style={[styles.tile, gap ? styles.empty : [common.outlined, styles.waiting]]}
    >
      <CodeChip code={code} />
      <Txt kind="smallStrong" centred>
        {gap ? `${player.number} is off` : player.number}
      </Txt>
      <Txt
        kind={wait?.due ? 'smallStrong' : 'small'}
        tone={wait?.due ? (standing.bin ? 'green' : 'red') : 'muted'}
        centred
        style={common.shrink}
      >
        {timing ?? (code && CODES[code].sanction ? 'empty' : 'tap to fill')}
      </Txt>
    </Tap>
  );
}

/** One team's shirts and empty places, in number order. */
export function OnField({ match, team }: { match: Match; team: Side }): ReactElement {
  const { places, waiting } = onFieldOf(match.squads[team]);
  const tile = (standing: Standing): ReactElement => {
    const Tile = isOn(standing) ? ShirtTile : AbsentTile;
    return <Tile key={standing.player.id} match={match} standing={standing} />;
  };
  return (
    <View style={common.stack}>
      {places.length > 0 ? (
        <Grid columns={5}>{places.map(tile)}</Grid>
      ) : (
        <EmptyState
          title="No line-up"
          hint="Scores and cards work with any number. Add players to record substitutions."
        />
      )}
      {waiting.length > 0 && <Grid columns={2}>{waiting.map(tile)}</Grid>}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, minHeight: 62, padding: space.hair, borderRadius: corner.md },
  name: { maxWidth: '100%' },
  empty: { borderWidth: 2, borderStyle: 'dashed', borderColor: palette.muted, padding: 0 },
  waiting: { flexDirection: 'row', gap: space.sm, minHeight: 44 },
});
