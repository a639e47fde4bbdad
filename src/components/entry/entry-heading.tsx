import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PlayerStory } from '@/components/field/player-story';
import { Button } from '@/components/ui/button';
import { common } from '@/components/ui/common';
import { Txt } from '@/components/ui/txt';
import type { Draft } from '@/game/entry/draft';
import { reasonEvent } from '@/game/entry/open';
import { replay, wearing } from '@/game/replay';
import type { Game } from '@/game/types';
import { dotted, shirtText } from '@/game/wording';
import { useAppDispatch } from '@/hooks/use-store';
import { openEntry, pickEntry } from '@/store/entry-actions';
import { showSheet } from '@/store/live-slice';

/** What the sheet is about: a player and their game, or the type of event. */
export function EntryHeading({
  game,
  draft,
  title,
}: {
  game: Game;
  draft: Draft;
  title: string;
}): ReactElement {
  const dispatch = useAppDispatch();
  const match = replay(game);
  const { team, subject, editId, action, expanded } = draft;
  const standing = team ? wearing(match, team, subject?.shirt) : undefined;
  const player = standing?.player;
  const own = editId === null && player;
  return (
    <View>
      <View style={common.row}>
        <Txt role="heading" kind="title" style={common.grow}>
          {(editId === null ? '' : 'Edit · ') +
            (player ? dotted(shirtText(match, player), player.name) : title)}
        </Txt>
        {own && reasonEvent(game, own.team, own.number) && (
          <Button
            small
            look="plain"
            label={'Change\nreason'}
            aria-label="Change reason"
            onPress={() => dispatch(openEntry({ from: 'reason', team: own.team, shirt: own.number }))}
          />
        )}
        {own && (
          <Button
            small
            look="plain"
            label={'Edit\nplayer'}
            aria-label="Edit player"
            onPress={() => dispatch(showSheet({ kind: 'player', team: own.team, playerId: own.id, draft }))}
          />
        )}
        {!player && action && !expanded && (
          <Button
            small
            look="plain"
            label="Change type"
            onPress={() => dispatch(pickEntry({ expanded: true }))}
          />
        )}
      </View>
      {standing && <PlayerStory match={match} standing={standing} />}
    </View>
  );
}
