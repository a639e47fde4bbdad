import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { common } from '@/components/ui/common';
import { Complaint } from '@/components/ui/txt';
import type { Game } from '@/game/types';
import { outbox } from '@/report/outbox';
import { reportOf } from '@/report/report';

/** Email PDF and Share. Neither says that the report was sent: the phone does not reliably tell. */
export function SendReport({ game }: { game: Game }): ReactElement {
  const busy = useRef(false);
  const [complaint, setComplaint] = useState<string | null>(null);

  async function email(): Promise<string | null> {
    if (!(await outbox.isAvailable())) return 'No mail app configured';
    await outbox.compose(reportOf(game));
    return null;
  }
  async function share(): Promise<null> {
    await outbox.share(reportOf(game));
    return null;
  }
  // The mail composer throws if it is opened twice, so a second tap is ignored.
  async function attempt(send: () => Promise<string | null>, failure: string): Promise<void> {
    if (busy.current) return;
    busy.current = true;
    setComplaint(null);
    setComplaint(await send().catch(() => failure));
    busy.current = false;
  }

  return (
    <>
      <Complaint>{complaint}</Complaint>
      <View style={common.row}>
        <Button
          label="Share"
          icon="share-outline"
          look="outlined"
          onPress={() => attempt(share, 'The report could not be shared. Try again.')}
        />
        <Button
          label="Email PDF"
          icon="mail-outline"
          look="main"
          wide
          onPress={() => attempt(email, 'The report could not be emailed. Try Share instead.')}
        />
      </View>
    </>
  );
}
