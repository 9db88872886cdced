import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {z} from 'zod';
import {createMixNameSchema} from '../../domain/sounds/mixes';
import type {Mix} from '../../domain/sounds/types';
import {selectMixes} from '../../redux/selectors/soundSelectors';
import {useAppSelector} from '../useStore';

export type MixNameForm = UseFormReturn<{name: string}>;

/** A null `mix` names a new mix. */
export function useMixNameForm(mix: Mix | null): MixNameForm {
  const otherMixes = useAppSelector(selectMixes).filter(({id}) => id !== mix?.id);
  return useForm({
    defaultValues: {name: mix?.name ?? ''},
    resolver: zodResolver(z.object({name: createMixNameSchema(otherMixes)})),
  });
}
