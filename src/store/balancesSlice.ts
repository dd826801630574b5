import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Family } from '../../domain/family/family';
import type { CachedBalances } from '../services/deviceStorage';

const initialState: { cached: CachedBalances | null } = { cached: null };

export const balancesSlice = createSlice({
  name: 'balances',
  initialState,
  reducers: {
    cacheBalances: (state, action: PayloadAction<CachedBalances | null>) => {
      state.cached = action.payload;
    },
  },
  selectors: {
    selectCachedBalances: (state) => state.cached,
    /** A kid cannot read the family, so their own record has a copy of these fields. */
    selectFamilyFields: ({ cached }): Pick<Family, 'timeZone' | 'parentNamesById'> | undefined =>
      cached?.family ?? cached?.kids[0],
  },
});

export const { cacheBalances } = balancesSlice.actions;
export const { selectCachedBalances, selectFamilyFields } = balancesSlice.selectors;
