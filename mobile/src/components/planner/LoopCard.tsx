import { MIN_TOUCH_SIZE, SPACING } from '@spokeway/core/design/dimensions';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import type { PlanPoint } from '@spokeway/core/planner/plan';
import { getPointName } from '@spokeway/core/planner/plannerTexts';
import type { LoopSuggestions } from '@spokeway/core/planner/useLoopSuggestions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { IconBadge } from './CandidateBadge';
import { LoopOptions } from './LoopOptions';
import { MapCard, type MapCardFrameProps } from './MapCard';

interface LoopCardProps extends MapCardFrameProps {
  start: PlanPoint | null;
  suggestions: LoopSuggestions;
  onSearchStart(): void;
}

export function LoopCard({ start, suggestions, onSearchStart, ...frameProps }: LoopCardProps) {
  const { t } = useTranslation();
  const subtitle = start
    ? t('planner.loop.from', { name: getPointName(t, start) })
    : t('planner.loop.chooseStart');

  return (
    <MapCard
      title={t('planner.loop.suggest')}
      subtitle={subtitle}
      leading={<IconBadge icon="autorenew" />}
      {...frameProps}
    >
      <View style={styles.row}>
        <DistanceStepper {...suggestions} />
        {start && (
          <Chip icon="pencil-outline" label={t('planner.role.start')} onPress={onSearchStart} />
        )}
      </View>
      {start ? (
        <>
          <LoopOptions {...suggestions} />
          {suggestions.error ? (
            <Button label={t('common.retry')} onPress={suggestions.retry} />
          ) : (
            <Button
              label={t('planner.loop.adopt')}
              isDisabled={!suggestions.selectedLoop}
              onPress={suggestions.adoptSelectedLoop}
            />
          )}
        </>
      ) : (
        <Button icon="magnify" label={t('planner.choose.start')} onPress={onSearchStart} />
      )}
    </MapCard>
  );
}

function DistanceStepper({ distanceM, shorten, lengthen }: LoopSuggestions) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const getStepProps = (step: (() => void) | undefined) =>
    ({
      variant: 'tonal',
      size: MIN_TOUCH_SIZE,
      isDisabled: !step,
      onPress: () => step?.(),
    }) as const;

  return (
    <View role="group" aria-label={t('planner.loop.distance')} style={styles.stepper}>
      <IconButton icon="minus" label={t('planner.loop.shorter')} {...getStepProps(shorten)} />
      <Text variant="figure" aria-live="polite" style={styles.distance}>
        {`${formatInteger(distanceM / 1000)} km`}
      </Text>
      <IconButton icon="plus" label={t('planner.loop.longer')} {...getStepProps(lengthen)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  stepper: { alignItems: 'center', flexDirection: 'row' },
  distance: { minWidth: 84, paddingHorizontal: SPACING.sm, textAlign: 'center' },
});
