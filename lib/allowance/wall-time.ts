/**
 * Trips are timed in Argentine wall time, written without an offset. All arithmetic treats that
 * text as UTC and counts elapsed minutes, so the device's zone and its daylight saving never enter
 * a result.
 */
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { z } from 'zod/v3';

/** `2026-03-10T08:00:00` */
export type WallTime = string;
/** `2026-03-10` */
export type IsoDate = string;

export const HOUR = 60;
export const DAY = 24 * HOUR;
export const TIME_STEP = 15;
const ARGENTINE_OFFSET = -3 * HOUR;

export function isIsoDate(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));
}

function isWallTime(text: string): boolean {
  return /^.{10}T([01]\d|2[0-3]):[0-5]\d:00$/.test(text) && isIsoDate(dateOf(text));
}

function isInstant(text: string): boolean {
  return /^\d{4}-\d\d-\d\dT/.test(text) && !Number.isNaN(Date.parse(text));
}

export const isoDateSchema = z.string().refine(isIsoDate, 'Expected a date such as 2026-02-01');
export const wallTimeSchema = z.string().refine(isWallTime);
/** A real moment, such as when a trip was saved: `2026-03-01T12:00:00.000Z`. */
export const instantSchema = z.string().refine(isInstant);

export function toUtcDate(value: WallTime | IsoDate): Date {
  return new Date(value.includes('T') ? `${value}Z` : value);
}

/** For calendar functions, which work in the device's zone: noon exists on every date, and midnight may not. */
export function toLocalNoon(value: WallTime | IsoDate): Date {
  return new Date(`${dateOf(value)}T12:00:00`);
}

export function toWallTime(utcDate: Date): WallTime {
  return `${utcDate.toISOString().slice(0, 16)}:00`;
}

/** What a clock in Argentina shows at that instant. */
export function inArgentina(instant: Date): WallTime {
  return toWallTime(addMinutes(instant, ARGENTINE_OFFSET));
}

export function dateOf(time: WallTime): IsoDate {
  return time.slice(0, 10);
}

/** `2026-03` */
export function monthOf(time: WallTime): string {
  return time.slice(0, 7);
}

export function minutesBetween(start: WallTime | IsoDate, end: WallTime | IsoDate): number {
  return differenceInMinutes(toUtcDate(end), toUtcDate(start));
}

export function plusMinutes(start: WallTime | IsoDate, minutes: number): WallTime {
  return toWallTime(addMinutes(toUtcDate(start), minutes));
}

export function roundToStep(time: WallTime): WallTime {
  const minutes = minutesBetween(dateOf(time), time);
  return plusMinutes(dateOf(time), Math.round(minutes / TIME_STEP) * TIME_STEP);
}

/** A return at 00:00 belongs to the date before. */
export function lastDateOf(returnAt: WallTime): IsoDate {
  return dateOf(plusMinutes(returnAt, -1));
}

export function datesTouched(departureAt: WallTime, returnAt: WallTime): IsoDate[] {
  const first = dateOf(departureAt);
  const length = Math.ceil(minutesBetween(first, returnAt) / DAY);
  return Array.from({ length }, (_, index) => dateOf(plusMinutes(first, index * DAY)));
}
