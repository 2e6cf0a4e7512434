import { toVietnamDate, toVietnamTime } from '@kilopost/domain';
import type { Formatters } from '../../../../shared/formatters';

/** Formats the second time of a line. It has a date only when that differs from the first one's. */
export function formatLaterTime(
  { formatDate }: Formatters,
  firstTimestamp: string,
  timestamp: string,
): string {
  const date = toVietnamDate(timestamp);
  const time = toVietnamTime(timestamp);
  return date === toVietnamDate(firstTimestamp) ? time : `${formatDate(date)} ${time}`;
}
