import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import type { Game } from '@/game/types';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { openGame } from '@/store/library-actions';

export function routeOf({ id, status }: { id: string; status: string }) {
  return status === 'inProgress' ? (`/live/${id}` as const) : (`/review/${id}` as const);
}

/**
 * Opens the game that the route names. One in another state goes to its own screen, so no link can
 * offer an edit to a saved game, and one that cannot be opened leads back to the list.
 */
export function GameGate({
  status,
  screen: GameScreen,
}: {
  status: Game['status'];
  screen: (props: { game: Game }) => ReactElement;
}): ReactElement | null {
  const { id } = useLocalSearchParams<{ id: string }>();
  const dispatch = useAppDispatch();
  const game = useAppSelector(({ library }) =>
    status === 'saved' || library.currentId === id ? library.games[id] : undefined,
  );

  useFocusEffect(
    useCallback(() => {
      void dispatch(openGame(id)).then((opened) => {
        if (!opened) router.dismissTo('/');
        else if (opened.status !== status) router.replace(routeOf(opened));
      });
    }, [dispatch, id, status]),
  );

  return game?.status === status ? <GameScreen game={game} /> : null;
}
