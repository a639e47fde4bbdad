import { Activity, useState, type ReactElement, type ReactNode } from 'react';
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

/** A pane that is drawn in idle time while hidden, so that its tab has only to show it. */
function Kept({ shown, children }: { shown: boolean; children: ReactNode }): ReactElement {
  return (
    <View aria-hidden={!shown} style={shown ? common.stack : styles.hidden}>
      <Activity mode={shown ? 'visible' : 'hidden'}>{children}</Activity>
    </View>
  );
}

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
      <Kept shown={pane === 'Log'}>
        <EventLog match={match} />
      </Kept>
      <Kept shown={pane !== 'Log'}>
        <TeamTabs match={match} team={team} onTeam={onTeam} />
        <Kept shown={pane === 'On field'}>
          <OnField match={match} team={team} />
        </Kept>
        <Kept shown={pane === 'Off field'}>
          <OffField match={match} team={team} />
        </Kept>
        <Button
          label={match.squads[team].length > 0 ? 'Edit squad' : 'Add players'}
          icon="people-outline"
          look="plain"
          onPress={() => dispatch(showSheet({ kind: 'squad', team }))}
        />
      </Kept>
    </>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' }, queue: { paddingHorizontal: space.xs } });
