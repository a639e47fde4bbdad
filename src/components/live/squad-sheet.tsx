import { useState, type ReactElement } from 'react';

import { SquadRowFields, SquadRows, type ChangeRows } from '@/components/setup/squad-rows';
import { Answers, BreaksQuestion } from '@/components/ui/question';
import { SheetPage } from '@/components/ui/sheet';
import { Complaint, Txt } from '@/components/ui/txt';
import { canRemove, rowsOf, squadErrors, withSquad, type SquadRow } from '@/game/squads';
import type { Game, Side } from '@/game/types';
import { breaksOf, teamName } from '@/game/wording';
import { useAppDispatch } from '@/hooks/use-store';
import { changeSquad } from '@/store/game-actions';

/** Edits a squad during the game, or just one of its players. `onDone` gets the game as it then is. */
export function SquadSheet({
  game,
  team,
  playerId,
  onUnsaved,
  onDone,
}: {
  game: Game;
  team: Side;
  playerId?: number;
  onUnsaved: (unsaved: boolean) => void;
  onDone: (game: Game) => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const [rows, setRows] = useState(() => rowsOf(game, team));
  const [breaks, setBreaks] = useState<string[]>([]);
  const errors = squadErrors(rows);
  const change: ChangeRows = (_, changed) => {
    setRows(changed);
    onUnsaved(true);
  };
  const finish = (result: Game): void => {
    onUnsaved(false);
    onDone(result);
  };
  const isRemovable = ({ id }: SquadRow): boolean => id === undefined || canRemove(game, id);

  function save(warned: boolean): void {
    const changed = withSquad(game, team, rows);
    const broken = warned ? [] : breaksOf(game, changed);
    if (broken.length > 0) return setBreaks(broken);
    dispatch(changeSquad(team, rows));
    finish(changed);
  }

  if (breaks.length > 0)
    return <BreaksQuestion breaks={breaks} onGo={() => save(true)} onCancel={() => setBreaks([])} />;

  const only = rows.find(({ id }) => id === playerId);
  const footer = (
    <>
      {playerId === undefined && errors.size > 0 && <Complaint>Correct the rows marked in red</Complaint>}
      <Answers go="Save" disabled={errors.size > 0} onGo={() => save(false)} onCancel={() => finish(game)} />
    </>
  );
  return (
    <SheetPage
      title={playerId === undefined ? `${teamName(game, team)} squad` : 'Edit player'}
      footer={footer}
    >
      {playerId === undefined ? (
        <SquadRows
          team={team}
          rows={rows}
          errors={errors}
          halfLength={game.halfLength}
          underWay
          isRemovable={isRemovable}
          onChange={change}
        />
      ) : only ? (
        <SquadRowFields
          team={team}
          label="Player"
          row={only}
          removable={isRemovable(only)}
          onChange={change}
          {...errors.get(only.key)}
        />
      ) : (
        <Txt>Save removes this player from the squad.</Txt>
      )}
    </SheetPage>
  );
}
