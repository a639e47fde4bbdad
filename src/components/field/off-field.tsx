import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CodeChip } from '@/components/ui/code-chip';
import { common } from '@/components/ui/common';
import { EmptyState } from '@/components/ui/empty-state';
import { Tap } from '@/components/ui/tap';
import { Caption, Txt } from '@/components/ui/txt';
import { space } from '@/constants/tokens';
import { absenceText, offFieldOf, playerLabel } from '@/game/board';
import type { Match } from '@/game/replay';
import { secondsOnField, type Standing } from '@/game/standing';
import { clockText } from '@/game/time';
import { waitText } from '@/game/timers';
import type { Side } from '@/game/types';
import { useAppDispatch, usePresent } from '@/hooks/use-store';
import { useWait } from '@/hooks/use-wait';
import { openEntry } from '@/store/entry-actions';

function AbsenceRow({ match, standing }: { match: Match; standing: Standing }): ReactElement {
  const dispatch = useAppDispatch();
  const wait = useWait(match, standing);
  const seconds = usePresent(({ played }) => secondsOnField(standing, played));
  const figure =
    wait ??
    (standing.leftAt >= 0 ? { before: '', time: clockText(seconds), after: 'played', due: false } : null);
  const { team, number, name } = standing.player;
  const words = (text: string): ReactElement | null =>
    text ? (
      <Txt kind="small" tone="muted">
        {text}
      </Txt>
    ) : null;
  return (
    <Tap
      aria-label={playerLabel(match, standing) + (figure ? `, ${waitText(figure)}` : '')}
      onPress={() => dispatch(openEntry({ from: 'player', team, shirt: number }))}
      style={[common.row, common.divided, styles.row]}
    >
      <Txt kind="title" centred style={styles.number}>
        {number}
      </Txt>
      <CodeChip code={standing.reason} />
      <View style={common.grow}>
        {!!name && <Txt>{name}</Txt>}
        {words(absenceText(match, standing))}
      </View>
      {figure && (
        <View style={styles.figure}>
          {words(figure.before)}
          <Txt kind="title" tone={figure.due ? (standing.bin ? 'green' : 'red') : 'ink'}>
            {figure.time}
          </Txt>
          {words(figure.after)}
        </View>
      )}
    </Tap>
  );
}

/** Everyone in one team who is off: why, since when, who came on, and the time left or played. */
export function OffField({ match, team }: { match: Match; team: Side }): ReactElement {
  const groups = offFieldOf(match, team);
  if (groups.length === 0)
    return <EmptyState title="Nobody is off the field" hint="Add players to the squad to have a bench." />;
  return (
    <View style={common.card}>
      {groups.map(({ title, standings }, index) => (
        <Fragment key={title}>
          <View style={[styles.row, index > 0 && common.divided]}>
            <Caption role="heading">{title}</Caption>
          </View>
          {standings.map((standing) => (
            <AbsenceRow key={standing.player.id} match={match} standing={standing} />
          ))}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
  number: { minWidth: 26 },
  figure: { alignItems: 'flex-end' },
});
