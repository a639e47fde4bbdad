import type { ReactElement } from 'react';

import { SaveGame } from '@/components/review/save-game';
import { GameGate } from '@/components/shell/game-gate';

export { ScreenFailed as ErrorBoundary } from '@/components/shell/way-out';

export default function SaveRoute(): ReactElement {
  return <GameGate status="inProgress" screen={SaveGame} />;
}
