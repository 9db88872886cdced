import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type {Services} from '../services/types';
import type {Database} from './persistence/createDatabase';
import type {RootState} from './rootReducer';

export type {RootState};

/** The extra argument of thunks and listeners. Storage is reached through `database` only. */
export type ThunkExtra = Omit<Services, 'storage'> & {database: Database};

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;
export type StartListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>;
