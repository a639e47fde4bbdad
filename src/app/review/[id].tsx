import type { ReactElement } from 'react';

import { Review } from '@/components/review/review';
import { GameGate } from '@/components/shell/game-gate';

export { ScreenFailed as ErrorBoundary } from '@/components/shell/way-out';

export default function ReviewRoute(): ReactElement {
  return <GameGate status="saved" screen={Review} />;
}
