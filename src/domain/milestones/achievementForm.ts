import {z} from 'zod';
import type {CalendarDate} from '../time/types';
import type {Achievement} from './types';

export const MAX_MILESTONE_NOTE_LENGTH = 500;

export type AchievementForm = Omit<Achievement, 'note'> & {note: string};

export type AchievementError = 'dateBeforeBirth' | 'dateInFuture';

export function toAchievementForm(
  achievement: Achievement | undefined,
  today: CalendarDate,
): AchievementForm {
  return {
    achievedOn: achievement?.achievedOn ?? today,
    photoUri: achievement?.photoUri ?? null,
    note: achievement?.note ?? '',
  };
}

/** Each issue's message is an `AchievementError`. */
export function createAchievementSchema(
  birthDate: CalendarDate,
  today: CalendarDate,
): z.ZodType<Achievement, AchievementForm> {
  return z.object({
    achievedOn: z
      .string()
      .refine(date => date >= birthDate, 'dateBeforeBirth')
      .refine(date => date <= today, 'dateInFuture'),
    photoUri: z.string().nullable(),
    note: z.string().transform(note => note.trim() || null),
  });
}
