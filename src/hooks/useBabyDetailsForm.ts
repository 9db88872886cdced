import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {
  type BabyDetails,
  type BabyDetailsForm,
  createBabyDetailsSchema,
  toBabyDetailsForm,
} from '../domain/babies/babyDetails';
import type {BabyProfile} from '../domain/babies/types';
import {toCalendarDate} from '../domain/time/calendarDate';
import {useNow} from './useNow';

export type BabyForm = UseFormReturn<BabyDetailsForm, unknown, BabyDetails>;

export function useBabyDetailsForm(baby: BabyProfile | null): BabyForm {
  const today = toCalendarDate(useNow());
  return useForm({
    defaultValues: toBabyDetailsForm(baby),
    resolver: zodResolver(createBabyDetailsSchema(today)),
  });
}
