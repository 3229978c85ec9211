import { useNavigation } from '@react-navigation/native';
import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { getBoundingBox } from '@spokeway/core/geometry/position';
import {
  selectActiveTrack,
  selectRide,
  selectRidePlan,
} from '@spokeway/core/guidance/guidanceSelectors';
import type { RideRecord } from '@spokeway/core/guidance/guidanceState';
import { getAverageSpeedMps } from '@spokeway/core/guidance/rideRecord';
import { getTrackMapContent } from '@spokeway/core/guidance/trackMapContent';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../theme/theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { NodeSequence } from '../route/NodeSequence';
import { Figure } from '../route/RouteFigures';
import { ExperienceButton } from '../tours/ExperienceButton';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export function RideSummary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, tourId } = useAppSelector(selectRidePlan)!;
  const { hasArrived, record } = useAppSelector(selectRide)!;
  const nodes = record.passedNodeNumbers.map(number => ({ number }));

  return (
    <Screen
      title={t(hasArrived ? 'guidance.summary.arrived' : 'guidance.summary.ended')}
      overline={title}
      actions={
        <Button
          label={t('guidance.summary.done')}
          onPress={navigation.goBack}
          style={styles.done}
        />
      }
    >
      <SummaryFigures record={record} />
      <SummaryMap />
      {nodes.length > 0 && (
        <View style={styles.section}>
          <Text variant="heading" role="heading">
            {t('guidance.summary.nodesPassed', { count: nodes.length })}
          </Text>
          <NodeSequence nodes={nodes} layout="wrap" />
        </View>
      )}
      {tourId && (
        <Card style={[styles.section, styles.experience]}>
          <View>
            <Text variant="heading" role="heading">
              {t('guidance.summary.experienceTitle')}
            </Text>
            <Text color="textSecondary">{t('guidance.summary.experienceMessage')}</Text>
          </View>
          <ExperienceButton tourId={tourId} />
        </Card>
      )}
    </Screen>
  );
}

function SummaryFigures({ record }: { record: RideRecord }) {
  const { t } = useTranslation();
  const { getDistanceQuantity, getDurationQuantity, getSpeedQuantity } = useFormatters();

  return (
    <View style={styles.figures}>
      <Figure label={t('route.distance')} quantity={getDistanceQuantity(record.traveledM)} />
      <Figure
        label={t('guidance.summary.ridingTime')}
        quantity={getDurationQuantity(record.ridingTimeS)}
      />
      <Figure
        label={t('guidance.summary.averageSpeed')}
        quantity={getSpeedQuantity(getAverageSpeedMps(record))}
      />
    </View>
  );
}

function SummaryMap() {
  const { t } = useTranslation();
  const { MapView } = usePlatform();
  const { colorScheme } = useTheme();
  const track = useAppSelector(selectActiveTrack)!;
  const content = useMemo(() => getTrackMapContent(track), [track]);
  const bounds = useMemo(() => getBoundingBox(track.coordinates), [track]);

  return (
    <View style={styles.map}>
      <MapView
        accessibilityLabel={t('tours.detail.map')}
        mapStyle="street"
        colorScheme={colorScheme}
        initialBounds={bounds}
        insets={NO_INSETS}
        content={content}
        isInteractive={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  done: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  map: { borderRadius: RADII.lg, flexGrow: 1, height: 180, overflow: 'hidden' },
  section: { gap: SPACING.md },
  experience: { padding: SPACING.lg },
});
