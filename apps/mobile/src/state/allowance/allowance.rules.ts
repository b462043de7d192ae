import { getRemainingSessionCount } from '@tabimikan/core';
import { formatISO } from 'date-fns/formatISO';
import { z } from 'zod';

/** More than one date is kept because a traveller's clock can move back across midnight. */
const MAX_STORED_DATE_COUNT = 14;

const dailyAllowanceSchema = z.object({
  date: z.iso.date(),
  countedSessionIds: z.array(z.string()),
  /** Starts that the device does not count: refunded, cleared by a reset, or never confirmed. */
  uncountedSessionIds: z.array(z.string()),
  /** True when the server refused a start on this date, whatever the device has counted. */
  isExhausted: z.boolean(),
});

/** `days` is ordered by last change, oldest first. */
export const allowanceSchema = z.object({ days: z.array(dailyAllowanceSchema) });

type DailyAllowance = z.infer<typeof dailyAllowanceSchema>;
export type Allowance = z.infer<typeof allowanceSchema>;

export function getLocalDate(now: Date): string {
  return formatISO(now, { representation: 'date' });
}

export function getDailyAllowance(allowance: Allowance, date: string): DailyAllowance {
  return (
    allowance.days.find((day) => day.date === date) ?? {
      date,
      countedSessionIds: [],
      uncountedSessionIds: [],
      isExhausted: false,
    }
  );
}

export function getFreeSessionCount(allowance: Allowance, date: string): number {
  const day = getDailyAllowance(allowance, date);
  return day.isExhausted ? 0 : getRemainingSessionCount(day.countedSessionIds.length);
}

export function updateDailyAllowance(
  allowance: Allowance,
  date: string,
  updateDay: (day: DailyAllowance) => DailyAllowance,
): Allowance {
  const otherDays = allowance.days.filter((day) => day.date !== date);
  const days = [...otherDays, updateDay(getDailyAllowance(allowance, date))];
  return { days: days.slice(-MAX_STORED_DATE_COUNT) };
}

export function removeSession(day: DailyAllowance, sessionId: string): DailyAllowance {
  return {
    ...day,
    countedSessionIds: day.countedSessionIds.filter((id) => id !== sessionId),
    uncountedSessionIds: day.uncountedSessionIds.filter((id) => id !== sessionId),
  };
}

export function countSession(day: DailyAllowance, sessionId: string): DailyAllowance {
  const rest = removeSession(day, sessionId);
  return { ...rest, countedSessionIds: [...rest.countedSessionIds, sessionId] };
}

export function uncountSession(day: DailyAllowance, sessionId: string): DailyAllowance {
  const rest = removeSession(day, sessionId);
  return {
    ...rest,
    uncountedSessionIds: [...rest.uncountedSessionIds, sessionId],
    isExhausted: day.isExhausted && !day.countedSessionIds.includes(sessionId),
  };
}

export function uncountAllSessions(allowance: Allowance): Allowance {
  return { days: allowance.days.map((day) => day.countedSessionIds.reduce(uncountSession, day)) };
}
