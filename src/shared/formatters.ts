import { addDays, toVietnamDate, toVietnamTime, type Coordinates } from '@kilopost/domain';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

const METRES_PER_KILOMETRE = 1000;

/** Every date and time is Vietnam time. A `date` is YYYY-MM-DD. The examples are English. */
export interface Formatters {
  /** 1,200.5 */
  formatNumber: (value: number) => string;
  /** 1,500,000 ₫ */
  formatMoney: (amount: number) => string;
  /** 120 m, or 11.8 km */
  formatDistance: (distanceM: number) => string;
  /** 8 Jan, with the year when it is not the current one */
  formatDate: (date: string) => string;
  /** Today, 8 Jan */
  formatDay: (date: string) => string;
  /** Today, 8 Jan · 08:31 */
  formatDayAndTime: (timestamp: Date | string) => string;
  /** 08:31, or 7 Jan 08:31 on another day */
  formatShortTime: (timestamp: Date | string) => string;
  /** For use inside a sentence: today at 08:31, or on 5 Jan at 08:31 */
  formatTimePhrase: (timestamp: Date | string) => string;
}

function findRelativeDay(date: string): 'yesterday' | 'today' | 'tomorrow' | undefined {
  const today = toVietnamDate(new Date());
  if (date === today) return 'today';
  if (date === addDays(today, -1)) return 'yesterday';
  if (date === addDays(today, 1)) return 'tomorrow';
  return undefined;
}

/** The same in every language, so that it can be pasted into a map app. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}

export function createFormatters(t: TFunction): Formatters {
  function formatDistance(distanceM: number): string {
    const roundedDistanceM = Math.round(distanceM);
    if (roundedDistanceM < METRES_PER_KILOMETRE)
      return t('formats.metres', { value: roundedDistanceM });
    return t('formats.kilometres', { value: distanceM / METRES_PER_KILOMETRE });
  }

  function formatDate(date: string): string {
    const [year, month, day] = date.split('-');
    const monthName = t('formats.monthNames', { returnObjects: true })[Number(month) - 1];
    const isCurrentYear = toVietnamDate(new Date()).startsWith(`${year}-`);
    return t(isCurrentYear ? 'formats.date' : 'formats.dateWithYear', {
      day: Number(day),
      monthName,
      year,
    });
  }

  function formatDay(date: string): string {
    const relativeDay = findRelativeDay(date);
    return relativeDay
      ? t(`formats.day.${relativeDay}`, { date: formatDate(date) })
      : formatDate(date);
  }

  function formatShortTime(timestamp: Date | string): string {
    const date = toVietnamDate(timestamp);
    const time = toVietnamTime(timestamp);
    return findRelativeDay(date) === 'today' ? time : `${formatDate(date)} ${time}`;
  }

  function formatTimePhrase(timestamp: Date | string): string {
    const date = toVietnamDate(timestamp);
    return t(`formats.timePhrase.${findRelativeDay(date) ?? 'otherDay'}`, {
      date: formatDate(date),
      time: toVietnamTime(timestamp),
    });
  }

  return {
    formatNumber: value => t('formats.number', { value }),
    formatMoney: value => t('formats.money', { value }),
    formatDistance,
    formatDate,
    formatDay,
    formatDayAndTime: timestamp =>
      `${formatDay(toVietnamDate(timestamp))} · ${toVietnamTime(timestamp)}`,
    formatShortTime,
    formatTimePhrase,
  };
}

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  return useMemo(() => createFormatters(t), [t]);
}
