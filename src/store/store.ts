import {
  type AutoBatchOptions,
  combineSlices,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Firestore } from 'firebase/firestore';
import { useDispatch, useSelector } from 'react-redux';
import type { CrashReporter } from '../services/CrashReporter';
import { balancesSlice } from './balancesSlice';
import { connectionSlice } from './connectionSlice';
import { documentsApi } from './documentsApi';
import type { StoreDependencies } from './StoreDependencies';

const rootReducer = combineSlices(documentsApi, connectionSlice, balancesSlice);

type AppState = ReturnType<typeof rootReducer>;
type AppDispatch = ThunkDispatch<AppState, StoreDependencies, UnknownAction>;
export type AppStore = Store<AppState>;

// Each query's arguments hold a zod schema, which is neither plain nor immutable data.
const CHECK_OPTIONS = { ignoredPaths: [`${documentsApi.reducerPath}.queries`] };

// Firestore queues one timer for each listener that a commit changed. This timer follows them all,
// so the commit renders once, without the default's wait for an animation frame.
const BATCH_OPTIONS: AutoBatchOptions = { type: 'timer', timeout: 0 };

/** Each session gets a new store, so one member's data never reaches the next. */
export function createAppStore(firestore: Firestore, crashReporter?: CrashReporter): AppStore {
  const extraArgument: StoreDependencies = {
    firestore,
    crashReporter,
    listenersByTargetKey: new Map(),
  };
  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        serializableCheck: CHECK_OPTIONS,
        immutableCheck: CHECK_OPTIONS,
      }).concat(documentsApi.middleware),
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: BATCH_OPTIONS }),
  });
}

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();
