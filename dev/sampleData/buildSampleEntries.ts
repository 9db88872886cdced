import {addMinutes} from 'date-fns/addMinutes';
import {startOfDay} from 'date-fns/startOfDay';
import {subDays} from 'date-fns/subDays';
import type {Entry, SleepEntry} from '../../src/domain/diary/types';

/** Each cycle is a sleep, a feed and a diaper, in minutes from midnight. With a temperature or weight, a day has 25 entries. */
const CYCLES = [
  {startMinute: 180, sleepMinutes: 175},
  {startMinute: 435, sleepMinutes: 70},
  {startMinute: 585, sleepMinutes: 75},
  {startMinute: 740, sleepMinutes: 75},
  {startMinute: 900, sleepMinutes: 70},
  {startMinute: 1055, sleepMinutes: 40},
  {startMinute: 1185, sleepMinutes: 170},
  {startMinute: 1400, sleepMinutes: 175},
];

/** A repeatable offset from -8 to 8 minutes. */
function getJitterMinutes(index: number): number {
  return Math.round(8 * Math.sin(index * 12.9898));
}

function buildDayEntries(babyId: string, dayStart: Date, daysAgo: number): Entry[] {
  function buildBase(
    name: string,
    startMinute: number,
    durationMinutes?: number,
  ): Omit<SleepEntry, 'type'> {
    const start = addMinutes(dayStart, startMinute);
    return {
      id: `${babyId}-${daysAgo}-${name}`,
      babyId,
      startAt: start.toISOString(),
      endAt: durationMinutes ? addMinutes(start, durationMinutes).toISOString() : null,
      note: null,
      updatedAt: start.toISOString(),
    };
  }

  const cycleEntries = CYCLES.flatMap((cycle, index): Entry[] => {
    const jitterIndex = daysAgo * CYCLES.length + index;
    const startMinute = cycle.startMinute + getJitterMinutes(jitterIndex);
    const sleepMinutes = cycle.sleepMinutes + getJitterMinutes(jitterIndex * jitterIndex);
    const wakeMinute = startMinute + sleepMinutes;
    const feed: Entry =
      index % 3 === 2
        ? {
            ...buildBase(`feed-${index}`, wakeMinute + 10),
            type: 'feed',
            method: 'bottle',
            side: null,
            amountMl: 100 + 10 * (jitterIndex % 4),
            leftDurationSeconds: null,
            rightDurationSeconds: null,
          }
        : {
            ...buildBase(`feed-${index}`, wakeMinute + 10, 16),
            type: 'feed',
            method: 'breast',
            side: 'both',
            amountMl: null,
            leftDurationSeconds: 560,
            rightDurationSeconds: 400,
          };
    return [
      {...buildBase(`sleep-${index}`, startMinute, sleepMinutes), type: 'sleep'},
      {
        ...buildBase(`diaper-${index}`, wakeMinute + 4),
        type: 'diaper',
        kind: jitterIndex % 3 === 0 ? 'mixed' : 'wet',
      },
      feed,
    ];
  });

  const measurement: Entry =
    daysAgo % 7 === 2
      ? {...buildBase('weight', 555), type: 'weight', kg: Math.max(3.2, 5.55 - 0.03 * daysAgo)}
      : {...buildBase('temperature', 1150), type: 'temperature', celsius: 36.8};
  return [...cycleEntries, measurement];
}

/** Returns a regular diary for the `dayCount` days that end at `now`, without running timers. */
export function buildSampleEntries(babyId: string, now: Date, dayCount: number): Entry[] {
  const nowAt = now.toISOString();
  return Array.from({length: dayCount}, (_, daysAgo) =>
    buildDayEntries(babyId, startOfDay(subDays(now, daysAgo)), daysAgo),
  )
    .flat()
    .filter(entry => (entry.endAt ?? entry.startAt) <= nowAt);
}
