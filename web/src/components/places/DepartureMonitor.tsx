import { mdiCloudOffOutline, mdiTimetable } from '@mdi/js';
import { getErrorCode } from '@spokeway/core/api/apiError';
import type { Departure, DepartureBoard } from '@spokeway/core/api/generated';
import {
  type BoardClock,
  describeDeparture,
  hasLiveData,
} from '@spokeway/core/departures/departureTexts';
import { type LiveQuery, useDepartureBoard } from '@spokeway/core/departures/liveQueries';
import { PALETTES, TRANSIT_COLORS } from '@spokeway/core/design/colors';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { useColorScheme } from '../../hooks/useColorScheme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { Paragraphs } from '../common/Paragraphs';
import { SkeletonList } from '../common/Skeleton';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';
import styles from './DepartureMonitor.module.css';

type BoardQuery = LiveQuery<DepartureBoard>;

/** A section with the next departures of a stop, which refresh while the tab is visible. */
export function DepartureMonitor({ stopId }: { stopId: string }) {
  const { t } = useTranslation();
  const query = useDepartureBoard(stopId, true);
  const { data: board, error } = query;

  return (
    <Stack as="section" gap="sm">
      <h2>{t('departures.title')}</h2>
      {!board &&
        (error ? <DeparturesFailure {...query} /> : <SkeletonList rowCount={5} rowHeight={52} />)}
      {board && <LiveStatusLine {...query} board={board} />}
      {board?.items.length === 0 && (
        <EmptyState
          icon={mdiTimetable}
          title={t('departures.emptyTitle')}
          message={t('departures.emptyMessage')}
        />
      )}
      {!!board?.items.length && (
        <ul aria-label={t('departures.title')} className={styles.board}>
          {board.items.map((departure, index) => (
            <DepartureRow key={index} departure={departure} clock={board} />
          ))}
        </ul>
      )}
    </Stack>
  );
}

function DepartureRow({ departure, clock }: { departure: Departure; clock: BoardClock }) {
  const { t } = useTranslation();
  const texts = describeDeparture(t, useFormatters(), departure, clock);
  const palette = PALETTES[useColorScheme()];

  return (
    <li className={clsx(styles.row, departure.cancelled && styles.cancelled)}>
      <span
        className={styles.line}
        style={{ background: texts.lineColor, color: TRANSIT_COLORS.label }}
      >
        {departure.line}
      </span>
      <div className={styles.direction}>
        <strong>{departure.direction}</strong>
        <span>{texts.platformText}</span>
      </div>
      <div className={styles.time}>
        <strong>{texts.timeText}</strong>
        <span style={{ color: palette[texts.statusColor] }}>{texts.statusText}</span>
      </div>
    </li>
  );
}

function LiveStatusLine({ board, status, refetch }: BoardQuery & { board: DepartureBoard }) {
  const { t } = useTranslation();
  const time = useFormatters().formatTime(board.updatedAt, board.timezone);

  if (status === 'unavailable') {
    return (
      <Notice
        icon={mdiCloudOffOutline}
        action={{ label: t('common.retry'), onPress: () => refetch() }}
      >
        <Paragraphs text={t('departures.lastUpdate', { time })} />
      </Notice>
    );
  }
  const isLive = hasLiveData(board.items);
  const updateText = t(isLive ? 'departures.live' : 'departures.timetableOnly', { time });
  return (
    <Text size="label" isMuted className={styles.status} data-live={isLive && status === 'live'}>
      {status === 'updating' ? t('departures.updating') : updateText}
    </Text>
  );
}

/** Replaces departures that have never loaded. */
function DeparturesFailure({ error, isFetching, refetch }: BoardQuery) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (getErrorCode(error) === 'departures_not_configured') {
    return (
      <EmptyState
        icon={mdiTimetable}
        title={t('departures.notOfferedTitle')}
        message={t('errors.departures_not_configured')}
      />
    );
  }
  return (
    <EmptyState
      icon={mdiCloudOffOutline}
      title={t('departures.unavailable')}
      message={t(isOnline ? 'departures.unavailableMessage' : 'departures.offlineMessage')}
    >
      <Button variant="tonal" isLoading={isFetching} onClick={() => refetch()}>
        {t('common.retry')}
      </Button>
    </EmptyState>
  );
}
