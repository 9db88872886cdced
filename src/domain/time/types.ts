import {z} from 'zod';

/** A UTC instant as `Date.toISOString()` writes it, so string order equals time order. */
export const instantSchema = z.iso.datetime({precision: 3});
export type Instant = z.infer<typeof instantSchema>;

/** A date without a time zone, `yyyy-MM-dd`. */
export const calendarDateSchema = z.iso.date();
export type CalendarDate = z.infer<typeof calendarDateSchema>;
