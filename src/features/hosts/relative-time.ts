// Importing each function by its own path keeps the rest of date-fns out of the bundle.
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { subDays } from 'date-fns/subDays';

/** Both parameters are epoch milliseconds. */
export function formatRelativeTime(timeMs: number, currentTimeMs: number): string {
  const elapsedMinutes = differenceInMinutes(currentTimeMs, timeMs);
  if (elapsedMinutes < 1) return 'Just now';
  if (elapsedMinutes < 60) return `${elapsedMinutes} min ago`;
  if (isSameDay(timeMs, currentTimeMs)) {
    return formatDistanceStrict(timeMs, currentTimeMs, {
      addSuffix: true,
      roundingMethod: 'floor',
    });
  }
  if (isSameDay(timeMs, subDays(currentTimeMs, 1))) return 'Yesterday';
  return format(timeMs, isSameYear(timeMs, currentTimeMs) ? 'd MMM' : 'd MMM yyyy');
}
