import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

// Optimistic, so that a normal start shows no offline banner while it connects.
const initialState = { hasNetwork: true, isFirestoreReachable: true, hasBalanceError: false };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    updateConnection: (state, action: PayloadAction<Partial<typeof initialState>>) => {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectIsOffline: (state) =>
      !state.hasNetwork || !state.isFirestoreReachable || state.hasBalanceError,
  },
});

export const { updateConnection } = connectionSlice.actions;
export const { selectIsOffline } = connectionSlice.selectors;
