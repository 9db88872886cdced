import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {
  type BabyDetails,
  type BabyDetailsForm,
  createBabyDetailsSchema,
  suggestTwinDetails,
  toBabyDetailsForm,
} from '../../domain/babies/babyDetails';
import type {BabyProfile} from '../../domain/babies/types';
import {toCalendarDate} from '../../domain/time/calendarDate';
import {selectBabies} from '../../redux/selectors/babySelectors';
import {useNow} from '../useNow';
import {useAppSelector} from '../useStore';

export type BabyForm = UseFormReturn<BabyDetailsForm, unknown, BabyDetails>;

export function useBabyDetailsForm(baby: BabyProfile | null): BabyForm {
  const today = toCalendarDate(useNow());
  const babies = useAppSelector(selectBabies);
  return useForm({
    defaultValues: toBabyDetailsForm(baby ?? suggestTwinDetails(babies, today)),
    resolver: zodResolver(createBabyDetailsSchema(today)),
  });
}
