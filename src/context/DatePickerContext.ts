import {createContext} from 'react';
import type {DatePickerRequest} from '../services/datePicker/types';
import {useRequiredContext} from './useRequiredContext';

/** Opens the system picker. Resolves to null when the user dismisses it. */
export type PickDate = (request: DatePickerRequest) => Promise<Date | null>;

export const DatePickerContext = createContext<PickDate | null>(null);

export function usePickDate(): PickDate {
  return useRequiredContext(DatePickerContext, 'DatePickerContext');
}
