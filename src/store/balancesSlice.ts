import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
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
  selectors: { selectCachedBalances: (state) => state.cached },
});

export const { cacheBalances } = balancesSlice.actions;
export const { selectCachedBalances } = balancesSlice.selectors;
