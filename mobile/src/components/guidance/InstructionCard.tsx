import { RIDING_TOUCH_SIZE, SPACING } from '@spokeway/core/design/dimensions';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import {
  guideToStart,
  joinRouteAt,
  startRoundTripAt,
} from '@spokeway/core/guidance/guidanceActions';
import { selectRide, selectRideOverview } from '@spokeway/core/guidance/guidanceSelectors';
import { getDirectionText } from '@spokeway/core/guidance/instructionTexts';
import { OFF_ROUTE_DISTANCE_M } from '@spokeway/core/guidance/matching';
import type { Instruction } from '@spokeway/core/guidance/rideOverview';
import type { StartOptions } from '@spokeway/core/guidance/startOptions';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlatform } from '../../platform/PlatformContext';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { GuidanceCard } from './GuidanceCard';
import { ManeuverCard } from './ManeuverCard';
import { ManeuverIcon } from './ManeuverIcon';

/** What the rider has to do next. */
export function InstructionCard() {
  const { t } = useTranslation();
  const instruction = useAppSelector(state => selectRideOverview(state)?.instruction);
  const isDenied = useAppSelector(state => state.guidance.locationPermission === 'denied');

  if (isDenied) {
    return <LocationDeniedCard />;
  }
  switch (instruction?.kind) {
    case 'maneuver':
      return <ManeuverCard {...instruction} />;
    case 'bearing':
      return <BearingCard {...instruction} />;
    case 'chooseStart':
      return <ChooseStartCard {...instruction} />;
    case 'wrongWay':
      return (
        <GuidanceCard
          tone="warning"
          renderIcon={props => <ManeuverIcon maneuver={{ type: 'uTurn' }} {...props} />}
          title={t('guidance.wrongWay.title')}
          message={t('guidance.wrongWay.message')}
        />
      );
    default:
      return (
        <GuidanceCard
          tone="neutral"
          renderIcon={({ color }) => <ActivityIndicator aria-hidden size="large" color={color} />}
          title={t('guidance.locating.title')}
          message={t('guidance.locating.message')}
        />
      );
  }
}

function LocationDeniedCard() {
  const { t } = useTranslation();
  const { location } = usePlatform();

  return (
    <GuidanceCard
      tone="neutral"
      renderIcon={({ size }) => <Icon name="crosshairs-off" size={size} color="accent" />}
      title={t('guidance.denied.title')}
      message={t('guidance.denied.message')}
      footer={
        <View style={styles.buttons}>
          <Button
            label={t('guidance.denied.openSettings')}
            onPress={location.openSettings}
            style={styles.button}
          />
        </View>
      }
    />
  );
}

function ChooseStartCard({ distanceToStartM, joinPoint, isRoundTrip }: StartOptions) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDistance } = useFormatters();
  const joinKind = isRoundTrip ? 'loop' : 'join';
  const joinAt = isRoundTrip ? startRoundTripAt : joinRouteAt;
  const joinButton = joinPoint && (
    <Button
      variant="tonal"
      label={
        joinPoint.offsetM <= OFF_ROUTE_DISTANCE_M
          ? t(`guidance.chooseStart.${joinKind}Here`)
          : t(`guidance.chooseStart.${joinKind}Nearest`, {
              distance: formatDistance(joinPoint.offsetM),
            })
      }
      onPress={() => dispatch(joinAt(joinPoint))}
      style={styles.button}
    />
  );

  return (
    <GuidanceCard
      tone="neutral"
      renderIcon={({ size }) => <Icon name="map-marker-distance" size={size} color="accent" />}
      title={t('guidance.chooseStart.title', { distance: formatDistance(distanceToStartM) })}
      footer={
        <View style={styles.buttons}>
          <Button
            label={t('guidance.chooseStart.toStart')}
            onPress={() => dispatch(guideToStart())}
            style={styles.button}
          />
          {joinButton}
        </View>
      }
    />
  );
}

function BearingCard({ bearingDeg, distanceM }: Extract<Instruction, { kind: 'bearing' }>) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const isOnline = useIsOnline();
  const { fix, isHeadingToStart, reroute } = useAppSelector(selectRide)!;
  const direction = getDirectionText(t, bearingDeg);
  // The map turns with the rider's heading, and the arrow with the map.
  const transform = [{ rotate: `${bearingDeg - (fix?.headingDeg ?? 0)}deg` }];
  const statusKeys = {
    pending: 'rerouting',
    succeeded: 'rerouted',
    failed: isOnline ? 'failed' : 'offline',
  } as const;

  return (
    <GuidanceCard
      tone="warning"
      renderIcon={({ size, color }) => (
        <View style={{ transform }}>
          <Icon name="navigation" size={size} style={{ color }} />
        </View>
      )}
      distance={formatDistance(distanceM)}
      title={t(`guidance.offRoute.${isHeadingToStart ? 'startBearing' : 'bearing'}`, { direction })}
      message={t(`guidance.offRoute.${statusKeys[reroute?.status ?? 'pending']}`)}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm, padding: SPACING.md, paddingTop: 0 },
  button: { minHeight: RIDING_TOUCH_SIZE },
});
