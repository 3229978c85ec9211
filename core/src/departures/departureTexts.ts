import { addSeconds } from 'date-fns/addSeconds';
import type { TFunction } from 'i18next';

import type { Departure, DepartureBoard, ReachableStation } from '../api/generated';
import { type Palette, TRANSIT_COLORS } from '../design/colors';
import type { Formatters } from '../format/createFormatters';
import { joinFacts } from '../format/joinFacts';

/** The fields of a reply that its departure times are read against. */
export type BoardClock = Pick<DepartureBoard, 'timezone' | 'updatedAt'>;

type DepartureStatus = 'onTime' | 'late' | 'early' | 'timetable' | 'cancelled';

const STATUS_COLORS: Record<DepartureStatus, keyof Palette> = {
  onTime: 'success',
  late: 'warning',
  early: 'warning',
  timetable: 'textSecondary',
  cancelled: 'error',
};

const RAIL_VEHICLE_TYPES: Departure['vehicleType'][] = ['train', 'suburbanTrain', 'metro', 'tram'];

function getStatus({ cancelled, delayMin }: Departure): DepartureStatus {
  if (cancelled) {
    return 'cancelled';
  }
  if (delayMin === null) {
    return 'timetable';
  }
  if (delayMin === 0) {
    return 'onTime';
  }
  return delayMin > 0 ? 'late' : 'early';
}

/** The time in the region's zone, after its weekday if that is not the day of the update. */
function formatBoardTime(
  { formatDate, formatTime, formatWeekday }: Formatters,
  instant: string | Date,
  { timezone, updatedAt }: BoardClock,
): string {
  const time = formatTime(instant, timezone);
  const isSameDay = formatDate(instant, timezone) === formatDate(updatedAt, timezone);
  return isSameDay ? time : `${formatWeekday(instant, timezone)} ${time}`;
}

/** The texts and colors of one row of a departure board. */
export function describeDeparture(
  t: TFunction,
  formatters: Formatters,
  departure: Departure,
  clock: BoardClock,
) {
  const { line, direction, platform, plannedAt, delayMin, vehicleType } = departure;
  const status = getStatus(departure);
  const mode = RAIL_VEHICLE_TYPES.includes(vehicleType) ? 'rail' : 'bus';
  const timeText = formatBoardTime(formatters, plannedAt, clock);
  const statusText = t(`departures.status.${status}`, { minutes: Math.abs(delayMin ?? 0) });
  const platformText = platform && t(`departures.platform.${mode}`, { platform });
  const lineText = t('departures.lineTo', { line, direction });

  return {
    timeText,
    statusText,
    platformText,
    statusColor: STATUS_COLORS[status],
    lineColor: TRANSIT_COLORS[mode],
    accessibilityLabel: [lineText, timeText, statusText, platformText].filter(Boolean).join(', '),
  };
}

/** "3.2 km · 0:13 h · arrive 14:34" */
export function getRideLine(
  t: TFunction,
  formatters: Formatters,
  { distanceM, durationS }: ReachableStation,
  clock: BoardClock,
): string {
  const time = formatBoardTime(formatters, addSeconds(clock.updatedAt, durationS), clock);
  return joinFacts([
    formatters.formatDistance(distanceM),
    formatters.formatDuration(durationS),
    t('departures.train.arrival', { time }),
  ]);
}

/** Whether any departure has more than its timetable. */
export function hasLiveData(departures: Departure[]): boolean {
  return departures.some(departure => getStatus(departure) !== 'timetable');
}
