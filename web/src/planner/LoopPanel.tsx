import { mdiClose, mdiMinus, mdiPlus } from '@mdi/js';
import { getErrorText } from '@spokeway/core/format/getErrorText';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import type { PlanPoint } from '@spokeway/core/planner/plan';
import { getLoopFacts, getPointName } from '@spokeway/core/planner/plannerTexts';
import type { LoopSuggestions } from '@spokeway/core/planner/useLoopSuggestions';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { Notice } from '../components/common/Notice';
import { SkeletonList } from '../components/common/Skeleton';
import { Row, Stack } from '../components/common/Stack';
import { Text } from '../components/common/Text';
import styles from './LoopPanel.module.css';
import { PlannerSearch } from './PlannerSearch';
import { RouteDetails } from './RouteSummary';
import type { PlannerState } from './usePlanner';

interface LoopPanelProps {
  planner: PlannerState;
  start: PlanPoint | null;
  chart: ReactNode;
}

export function LoopPanel({ planner, start, chart }: LoopPanelProps) {
  const { t } = useTranslation();
  const { loopSuggestions: suggestions } = planner;
  const headingRef = useRef<HTMLHeadingElement>(null);
  // The button that opened the panel is gone.
  useEffect(() => headingRef.current?.focus({ preventScroll: true }), []);

  return (
    <Stack>
      <div className={styles.header}>
        <div>
          <h2 ref={headingRef} tabIndex={-1}>
            {t('planner.loop.suggest')}
          </h2>
          <Text size="label" isMuted>
            {start
              ? t('planner.loop.from', { name: getPointName(t, start) })
              : t('web.planner.loopStartHint')}
          </Text>
        </div>
        <IconButton icon={mdiClose} label={t('common.close')} onClick={planner.endActivity} />
      </div>
      <PlannerSearch
        placeholder={t(start ? 'web.planner.searchOtherStart' : 'planner.choose.start')}
        getOrigin={planner.camera.getCenter}
        onSelect={({ point }) => planner.startActivity({ kind: 'loop', start: point })}
      />
      <DistanceStepper {...suggestions} />
      {start && <LoopOptions {...suggestions} />}
      <Button disabled={!suggestions.selectedLoop} onClick={suggestions.adoptSelectedLoop}>
        {t('planner.loop.adopt')}
      </Button>
      {chart}
      {suggestions.selectedLoop && <RouteDetails route={suggestions.selectedLoop} />}
    </Stack>
  );
}

function DistanceStepper({ distanceM, shorten, lengthen }: LoopSuggestions) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();

  return (
    <Row role="group" aria-label={t('planner.loop.distance')} justify="space-between">
      <Text size="label" isStrong>
        {t('planner.loop.distance')}
      </Text>
      <Row gap="xs">
        <IconButton
          variant="tonal"
          icon={mdiMinus}
          label={t('planner.loop.shorter')}
          disabled={!shorten}
          onClick={shorten}
        />
        <output className={styles.distance}>{formatInteger(distanceM / 1000)} km</output>
        <IconButton
          variant="tonal"
          icon={mdiPlus}
          label={t('planner.loop.longer')}
          disabled={!lengthen}
          onClick={lengthen}
        />
      </Row>
    </Row>
  );
}

function LoopOptions({
  loops,
  selectedLoop,
  selectLoop,
  isLoading,
  error,
  retry,
}: LoopSuggestions) {
  const { t } = useTranslation();
  const formatters = useFormatters();

  if (isLoading) {
    return <SkeletonList rowCount={1} rowHeight={84} />;
  }
  if (error) {
    return (
      <Notice tone="error" action={{ label: t('common.retry'), onPress: retry }}>
        {getErrorText(t, error)}
      </Notice>
    );
  }
  if (loops.length === 0) {
    return <Notice tone="info">{t('planner.loop.none')}</Notice>;
  }
  return (
    <div role="group" aria-label={t('planner.loop.options')} className={styles.options}>
      {loops.map((loop, index) => (
        <button
          key={index}
          type="button"
          aria-pressed={loop === selectedLoop}
          onClick={() => selectLoop(loop)}
        >
          <strong>{formatters.formatDistance(loop.distanceM)}</strong>
          {getLoopFacts(t, formatters, loop).map(fact => (
            <Text key={fact} as="span" size="caption" isMuted>
              {fact}
            </Text>
          ))}
        </button>
      ))}
    </div>
  );
}
