import type { AnyListenerPredicate } from '@reduxjs/toolkit';

import type { RootState } from '../storeTypes';

/** A listener predicate for the actions that change the value of any of `selectors`. */
export function createChangePredicate(
  ...selectors: ((state: RootState) => unknown)[]
): AnyListenerPredicate<RootState> {
  return (_action, state, previousState) =>
    selectors.some((select) => select(state) !== select(previousState));
}
