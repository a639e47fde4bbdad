import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { common } from '@/components/ui/common';
import { LiveText } from '@/components/ui/live-text';
import { SheetPage } from '@/components/ui/sheet';
import { TimeForm } from '@/components/ui/time-form';
import { endFault } from '@/game/clock';
import { clockText, nominalEnd } from '@/game/time';
import type { Game, Moment } from '@/game/types';
import { WHISTLE_WORDS, nextWhistle, whistleHint, type WhistledPeriod } from '@/game/whistles';
import { useAppDispatch, usePresent } from '@/hooks/use-store';
import { deleteWhistle, editWhistle, setReading, setWhistle } from '@/store/game-actions';

function SetClockButton({ onPress }: { onPress: (moment: Moment) => void }): ReactElement {
  const moment = usePresent((present) => present.moment);
  return <Button label="Set the clock" look="outlined" wide onPress={() => onPress(moment)} />;
}

/** Set half time and Set full time, and a way to put a clock right that is many minutes out. */
export function ClockMenu({ game, onClose }: { game: Game; onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const [setting, setSetting] = useState<Moment | null>(null);
  if (setting) {
    const set = ({ gameTimeSeconds }: Moment): void => {
      dispatch(setReading(gameTimeSeconds));
      onClose();
    };
    return <TimeForm title="Set the clock" initial={setting} onSet={set} onCancel={onClose} />;
  }

  const footer = (
    <View style={common.row}>
      <Button label="Cancel" wide onPress={onClose} />
      <SetClockButton onPress={setSetting} />
    </View>
  );
  return (
    <SheetPage title="Clock" footer={footer}>
      {([1, 2] as const).map((period) => (
        <View key={period} style={common.tight}>
          <Button
            label={`Set ${WHISTLE_WORDS[period].toLowerCase()} · ${clockText(nominalEnd(game, period))}`}
            look="main"
            disabled={nextWhistle(game) !== period}
            onPress={() => dispatch(setWhistle(period))}
          />
          <LiveText
            kind="small"
            tone="muted"
            centred
            read={(present) => whistleHint(game, period, present)}
          />
        </View>
      ))}
    </SheetPage>
  );
}

/** Corrects the reading at which a whistle was set, or deletes the latest whistle. */
export function WhistleSheet({
  game,
  period,
  onClose,
}: {
  game: Game;
  period: WhistledPeriod;
  onClose: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const blown = { period, gameTimeSeconds: game.whistles[period - 1] ?? 0 };
  return (
    <TimeForm
      title={WHISTLE_WORDS[period]}
      hint="What the clock read at the whistle. Events past the new end move back to it."
      initial={blown}
      faultOf={(moment) => endFault(game, moment, blown)}
      onSet={({ gameTimeSeconds }) => dispatch(editWhistle(period, gameTimeSeconds))}
      onCancel={onClose}
    >
      {game.whistles.length === period && (
        <Button label="Delete" look="danger" onPress={() => dispatch(deleteWhistle(period))} />
      )}
    </TimeForm>
  );
}
