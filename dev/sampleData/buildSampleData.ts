import type {BabyProfile} from '../../src/domain/babies/types';
import {addCalendarDays, toCalendarDate} from '../../src/domain/time/calendarDate';
import {buildOnboardedState} from './buildOnboardedState';
import {buildSampleEntries} from './buildSampleEntries';
import type {Seed} from './seedStorage';

/** Returns a 10-week-old with four weeks of diary. */
export function buildSampleData(now: Date): Seed {
  const baby: BabyProfile = {
    id: 'sample-baby',
    name: 'Mila',
    birthDate: addCalendarDays(toCalendarDate(now), -73),
    dueDate: null,
    sex: 'f',
    lastWakeAt: null,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
  return {state: buildOnboardedState(baby), entries: buildSampleEntries(baby.id, now, 28)};
}
