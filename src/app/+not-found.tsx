import type { ReactElement } from 'react';

import { WayOut } from '@/components/shell/way-out';

export default function NotFoundRoute(): ReactElement {
  return <WayOut title="That link leads nowhere in this app" />;
}
