import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { useEffect, useState } from 'react';

type Time = string | number;

const MINUTE_MS = 60_000;

/** The present time, renewed this often. */
export function useNow(everyMs = 20_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}

export function timeOfDay(time: Time): string {
  return format(time, 'HH:mm');
}

function isToday(time: Time, now: number): boolean {
  return differenceInCalendarDays(now, time) === 0;
}

export function dayName(time: Time, now = Date.now()): string {
  const near = ['Tomorrow', 'Today', 'Yesterday'][differenceInCalendarDays(now, time) + 1];
  const isThisYear = new Date(time).getFullYear() === new Date(now).getFullYear();
  return near ?? format(time, isThisYear ? 'd MMM' : 'd MMM yyyy');
}

export function dayAndTime(time: Time): string {
  return `${dayName(time)} ${timeOfDay(time)}`;
}

/** The time alone for today, and with its day otherwise. */
export function shortestTime(time: Time): string {
  return isToday(time, Date.now()) ? timeOfDay(time) : format(time, 'd MMM HH:mm');
}

export function roughDuration(ms: number): string {
  const minutes = Math.floor(ms / MINUTE_MS);
  if (minutes < 60) return `${minutes < 1 ? '<1' : minutes}\u00A0min`;
  return minutes < 48 * 60 ? `${Math.floor(minutes / 60)} h` : `${Math.floor(minutes / 1440)} days`;
}

export function timeAgo(time: string, now: number): string {
  const ms = now - Date.parse(time);
  if (ms < MINUTE_MS) return 'now';
  return ms < 60 * MINUTE_MS || isToday(time, now) ? roughDuration(ms) : dayName(time, now);
}

/** Reads like a stopwatch for the first hour. */
export function stopwatch(ms: number): string {
  if (ms >= 60 * MINUTE_MS) return roughDuration(ms);
  const seconds = Math.max(0, Math.floor(ms / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
