import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OffField } from '@/components/field/off-field';
import { OnField } from '@/components/field/on-field';
import { TeamTabs } from '@/components/field/team-tabs';
import { EventLog } from '@/components/live/event-log';
import { Button } from '@/components/ui/button';
import { common } from '@/components/ui/common';
import { space } from '@/constants/tokens';
import { LIMITS } from '@/game/input';
import { needingFix, type Match } from '@/game/replay';
import type { Side } from '@/game/types';
import { useAppDispatch } from '@/hooks/use-store';
import { showSheet } from '@/store/live-slice';

const PANES = ['On field', 'Off field', 'Log'] as const;

/** The tabs under the strip, and whichever of them is showing. */
export function Panes({
  match,
  queued,
  team,
  onTeam,
}: {
  match: Match;
  queued: number;
  team: Side;
  onTeam: (team: Side) => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const [pane, setPane] = useState<(typeof PANES)[number]>('On field');
  const broken = needingFix(match).length;
  return (
    <>
      <View style={common.wrap}>
        <View role="tablist" style={common.wrap}>
          {PANES.map((name) => (
            <Button
              key={name}
              role="tab"
              label={name}
              aria-selected={name === pane}
              look={name === pane ? 'selected' : 'quiet'}
              onPress={() => setPane(name)}
            />
          ))}
        </View>
        <Button
          label={`Pre-loaded (${queued}/${LIMITS.queue})`}
          look="outlined"
          small
          wide
          style={styles.queue}
          onPress={() => dispatch(showSheet({ kind: 'queue' }))}
        />
      </View>
      {broken > 0 && pane !== 'Log' && (
        <Button label={`Needs fixing (${broken})`} look="danger" onPress={() => setPane('Log')} />
      )}
      {pane === 'Log' ? (
        <EventLog match={match} />
      ) : (
        <>
          <TeamTabs match={match} team={team} onTeam={onTeam} />
          {pane === 'On field' ? (
            <OnField match={match} team={team} />
          ) : (
            <OffField match={match} team={team} />
          )}
          <Button
            label={match.squads[team].length > 0 ? 'Edit squad' : 'Add players'}
            icon="people-outline"
            look="plain"
            onPress={() => dispatch(showSheet({ kind: 'squad', team }))}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ queue: { paddingHorizontal: space.xs } });
