import type { Unsubscribe } from '../services/device';
import type { RootState } from './rootReducer';
import type { AppStore } from './types';

/** Calls `onChange` each time the selected value changes, but not for the initial value. */
export function observeState<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  onChange: (value: Value) => void,
): Unsubscribe {
  let currentValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== currentValue) {
      currentValue = value;
      onChange(value);
    }
  });
}
