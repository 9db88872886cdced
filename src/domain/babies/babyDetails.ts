import {z} from 'zod';
import {countDaysBetween} from '../time/calendarDate';
import {type CalendarDate, calendarDateSchema} from '../time/types';
import {type BabyProfile, babyProfileSchema} from './types';

export const MAX_NAME_LENGTH = 40;

/** A due date more than 20 weeks after the birth would be a birth before 20 weeks of gestation. */
const MAX_DAYS_EARLY = 140;

/** No sibling can have been born since a birth this recent, so an added baby is probably a twin. */
const MAX_TWIN_PREFILL_AGE_DAYS = 300;

export type BabyDetails = Pick<BabyProfile, 'name' | 'birthDate' | 'dueDate' | 'sex'>;

export type BabyDetailsForm = {
  name: string;
  birthDate: CalendarDate | null;
  sex: BabyProfile['sex'];
  isBornEarly: boolean;
  dueDate: CalendarDate | null;
};

export type BabyDetailsError =
  | 'birthDateMissing'
  | 'birthDateInFuture'
  | 'dueDateMissing'
  | 'dueDateNotAfterBirth'
  | 'dueDateTooLate';

export function toBabyDetailsForm(baby: BabyDetails | null): BabyDetailsForm {
  return {
    name: baby?.name ?? '',
    birthDate: baby?.birthDate ?? null,
    sex: baby?.sex ?? null,
    isBornEarly: Boolean(baby?.dueDate),
    dueDate: baby?.dueDate ?? null,
  };
}

/** Returns the initial details of a new baby who is probably the twin of one of `babies`. */
export function suggestTwinDetails(babies: BabyProfile[], today: CalendarDate): BabyDetails | null {
  const twin = babies.findLast(
    ({birthDate}) => countDaysBetween(birthDate, today) <= MAX_TWIN_PREFILL_AGE_DAYS,
  );
  return twin ? {name: null, sex: null, birthDate: twin.birthDate, dueDate: twin.dueDate} : null;
}

function findDueDateError(
  birthDate: CalendarDate,
  dueDate: CalendarDate | null,
): BabyDetailsError | null {
  if (dueDate === null) {
    return 'dueDateMissing';
  }
  if (dueDate <= birthDate) {
    return 'dueDateNotAfterBirth';
  }
  return countDaysBetween(birthDate, dueDate) > MAX_DAYS_EARLY ? 'dueDateTooLate' : null;
}

/** Each issue's message is a `BabyDetailsError`. */
export function createBabyDetailsSchema(
  today: CalendarDate,
): z.ZodType<BabyDetails, BabyDetailsForm> {
  return z
    .object({
      name: z.string().trim(),
      birthDate: z
        .string()
        .nullable()
        .pipe(z.string('birthDateMissing').refine(date => date <= today, 'birthDateInFuture')),
      sex: babyProfileSchema.shape.sex,
      isBornEarly: z.boolean(),
      dueDate: calendarDateSchema.nullable(),
    })
    .transform(({name, birthDate, sex, isBornEarly, dueDate}, context) => {
      const dueDateError = isBornEarly ? findDueDateError(birthDate, dueDate) : null;
      if (dueDateError) {
        context.addIssue({code: 'custom', path: ['dueDate'], message: dueDateError});
      }
      return {name: name || null, birthDate, sex, dueDate: isBornEarly ? dueDate : null};
    });
}
