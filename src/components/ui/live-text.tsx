import type { ComponentProps, ReactElement } from 'react';

import { Txt } from '@/components/ui/txt';
import type { Present } from '@/game/clock';
import { usePresent } from '@/hooks/use-store';

/** Text that follows the clock, so that a tick redraws it alone. */
export function LiveText({
  read,
  ...rest
}: ComponentProps<typeof Txt> & { read: (present: Present) => string }): ReactElement {
  const text = usePresent(read);
  return <Txt {...rest}>{text}</Txt>;
}
