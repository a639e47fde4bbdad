import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { setInFront, tick } from '@/store/tick';

// The clock and each real-time count turn over at different instants within a second.
const TICK_MS = 200;

/** Keeps the store's time moving while a game is in progress. */
export function useTicking(): void {
  const dispatch = useAppDispatch();
  const playing = useAppSelector(({ library }) => library.currentId !== null);
  useEffect(() => {
    const follow = (state: string): void => dispatch(setInFront(state === 'active'));
    follow(AppState.currentState);
    const subscription = AppState.addEventListener('change', follow);
    return () => subscription.remove();
  }, [dispatch]);
  useEffect(() => {
    if (!playing) return;
    dispatch(tick());
    const timer = setInterval(() => dispatch(tick()), TICK_MS);
    return () => clearInterval(timer);
  }, [dispatch, playing]);
}
