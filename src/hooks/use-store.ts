import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import type { Present } from '@/game/clock';
import { selectPresent } from '@/store/selectors';
import type { AppStore, RootState } from '@/store/store';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Something that depends on the time. The component redraws only when that value changes. */
export function usePresent<T>(read: (present: Present) => T): T {
  return useAppSelector((state) => read(selectPresent(state)), shallowEqual);
}
