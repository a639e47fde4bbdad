import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CodeChip } from '@/components/ui/code-chip';
import { common } from '@/components/ui/common';
import { EmptyState } from '@/components/ui/empty-state';
import { Grid } from '@/components/ui/grid';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { corner, palette, space } from '@/constants/tokens';
import { coveringFor, onFieldOf, playerLabel } from '@/game/board';
import { CODES } from '@/game/codes';
import { replay, wearing, type Match } from '@/game/replay';
import { isOn, secondsOnField, type Standing } from '@/game/standing';
import { waitText } from '@/game/timers';
import type { Player, Side } from '@/game/types';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useWait } from '@/hooks/use-wait';
import { openEntry } from '@/store/entry-actions';
import { selectLiveGame, selectPresent } from '@/store/selectors';

function Minutes({ team, shirt }: { team: Side; shirt: number }): ReactElement {
  const minutes = useAppSelector((state) => {
    const game = selectLiveGame(state);
    const standing = game && wearing(replay(game), team, shirt);
    return standing ? Math.floor(secondsOnField(standing, selectPresent(state).played) / 60) : 0;
  });
  return <Txt kind="small" tone="muted">{`${minutes} min`}</Txt>;
}

/** Its props are plain values, so an event redraws only the shirts that it changes. */
function ShirtTile({
  team,
  number,
  name,
  label,
  covers,
}: Player & { label: string; covers?: number }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Tap
      aria-label={label}
      onPress={() => dispatch(openEntry({ from: 'player', team, shirt: number }))}
      style={[styles.tile, common.outlined]}
    >
      <Txt kind="title">{number}</Txt>
      {!!name && (
        <Txt kind="small" numberOfLines={1} style={styles.name}>
          {name}
        </Txt>
      )}
      {covers ? <Txt kind="smallStrong">{`for ${covers}`}</Txt> : <Minutes team={team} shirt={number} />}
    </Tap>
  );
}

/** An empty place in the grid, or under it a player who is due back to a place that is covered. */
function AbsentTile({ match, standing }: { match: Match; standing: Standing }): ReactElement {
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
  // Keyed by number, so that switching team reuses the tiles.
  const tile = (standing: Standing): ReactElement =>
    isOn(standing) ? (
      <ShirtTile
        key={standing.player.number}
        {...standing.player}
        label={playerLabel(match, standing)}
        covers={coveringFor(standing, match.squads[team])?.player.number}
      />
    ) : (
      <AbsentTile key={standing.player.number} match={match} standing={standing} />
    );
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
