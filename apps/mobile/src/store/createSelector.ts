import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

/**
 * Keeps only the latest result. The default memoizer keeps one result per primitive input, which
 * would retain a list of cards for every clock tick.
 */
export const createSelector = createSelectorCreator(lruMemoize);
