import { router, useFocusEffect, type ErrorBoundaryProps } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { notify } from '@/components/shell/notify';

/** Leads back to the games list, with a message that says why. */
export function WayOut({ title, detail }: { title: string; detail?: string }): null {
  useFocusEffect(
    useCallback(() => {
      notify({ title, detail });
      router.dismissTo('/');
    }, [title, detail]),
  );
  return null;
}

/** What a route shows if its screen throws while being drawn. */
export function ScreenFailed(_: ErrorBoundaryProps): ReactElement {
  return <WayOut title="That screen could not be shown" detail="Everything recorded is still stored." />;
}
