import { useState, type ReactElement } from 'react';

import { EntrySheet } from '@/components/entry/entry-sheet';
import { ClockMenu, WhistleSheet } from '@/components/live/clock-menu';
import { QueueSheet } from '@/components/live/queue-sheet';
import { SquadSheet } from '@/components/live/squad-sheet';
import { notify } from '@/components/shell/notify';
import { Sheet } from '@/components/ui/sheet';
import { renumbered } from '@/game/entry/open';
import type { Game, Side } from '@/game/types';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { showSheet, type OpenSheet } from '@/store/live-slice';

/** After a player is edited, the entry sheet comes back on the same player with its time and picks. */
function backToEntry(
  { playerId, draft }: Extract<OpenSheet, { kind: 'player' }>,
  game: Game,
): OpenSheet | null {
  const player = game.players.find(({ id }) => id === playerId);
  return player && draft.subject
    ? { kind: 'entry', draft: renumbered(draft, draft.subject.shirt, player.number) }
    : null;
}

/** Whichever sheet is open over the live screen. */
export function LiveSheets({ game, team }: { game: Game; team: Side }): ReactElement {
  const dispatch = useAppDispatch();
  const sheet = useAppSelector(({ live }) => live.sheet);
  const [unsaved, setUnsaved] = useState(false);
  const close = (): void => void dispatch(showSheet(null));

  function content(): ReactElement | null {
    switch (sheet?.kind) {
      case 'entry':
        return <EntrySheet key={sheet.draft.editId} game={game} draft={sheet.draft} />;
      case 'clock':
        return <ClockMenu game={game} onClose={close} />;
      case 'whistle':
        return <WhistleSheet game={game} period={sheet.period} onClose={close} />;
      case 'queue':
        return <QueueSheet game={game} team={team} onClose={close} />;
      case 'squad':
        return <SquadSheet onUnsaved={setUnsaved} game={game} team={sheet.team} onDone={close} />;
      case 'player':
        return (
          <SquadSheet
            onUnsaved={setUnsaved}
            game={game}
            team={sheet.team}
            playerId={sheet.playerId}
            onDone={(after) => dispatch(showSheet(backToEntry(sheet, after)))}
          />
        );
      default:
        return null;
    }
  }

  // A stray tap outside, or one Back too many, must not throw away typed names.
  const dismiss = (): void => (unsaved ? notify({ title: 'Save or cancel your changes first' }) : close());
  return <Sheet onClose={dismiss}>{content()}</Sheet>;
}
