import type { Departure } from '@spokeway/core/api/generated';
import { type BoardClock, hasLiveData } from '@spokeway/core/departures/departureTexts';
import type { LiveStatus } from '@spokeway/core/departures/liveQueries';
import { SPACING } from '@spokeway/core/design/dimensions';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';

interface LiveStatusLineProps {
  status: LiveStatus;
  clock: BoardClock;
  departures: Departure[];
}

/** Says how current the departures on the screen are. */
export function LiveStatusLine({ status, clock, departures }: LiveStatusLineProps) {
  const { t } = useTranslation();
  const time = useFormatters().formatTime(clock.updatedAt, clock.timezone);

  if (status === 'unavailable') {
    return <Notice icon="cloud-off-outline" message={t('departures.lastUpdate', { time })} />;
  }
  const isLive = hasLiveData(departures);
  const updateText = t(isLive ? 'departures.live' : 'departures.timetableOnly', { time });
  return (
    <View style={styles.line}>
      <Icon
        name="circle"
        size={12}
        color={isLive && status === 'live' ? 'success' : 'riddenRoute'}
      />
      <Text variant="label" color="textSecondary" style={styles.text}>
        {status === 'updating' ? t('departures.updating') : updateText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.xs,
    marginBottom: -SPACING.xs,
    marginTop: -SPACING.sm,
  },
  text: { flex: 1 },
});
