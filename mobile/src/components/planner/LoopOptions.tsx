import type { Route } from '@spokeway/core/api/generated';
import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import { getErrorText } from '@spokeway/core/format/getErrorText';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { getLoopFacts } from '@spokeway/core/planner/plannerTexts';
import type { LoopSuggestions } from '@spokeway/core/planner/useLoopSuggestions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '../../theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { Notice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const OPTION_HEIGHT = 72;

/** The suggested loops side by side, or the reason that there are none. */
export function LoopOptions(suggestions: LoopSuggestions) {
  const { loops, selectedLoop, selectLoop, isLoading, error } = suggestions;
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  if (isLoading) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.row}>
        {[0, 1, 2].map(index => (
          <Skeleton key={index} width="31%" height={OPTION_HEIGHT} borderRadius={RADII.lg} />
        ))}
      </View>
    );
  }
  if (error) {
    return <Notice tone="error" message={getErrorText(t, error)} style={styles.notice} />;
  }
  if (loops.length === 0) {
    return <Notice tone="info" message={t('planner.loop.none')} style={styles.notice} />;
  }
  return (
    <View role="radiogroup" aria-label={t('planner.loop.options')} style={styles.row}>
      {loops.map((loop, index) => (
        <LoopOption
          key={index}
          loop={loop}
          isSelected={loop === selectedLoop}
          onPress={() => selectLoop(loop)}
        />
      ))}
    </View>
  );
}

function LoopOption(props: { loop: Route; isSelected: boolean; onPress(): void }) {
  const { loop, isSelected, onPress } = props;
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const formatters = useFormatters();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {formatters.formatDistance(loop.distanceM)}
      </Text>
      {getLoopFacts(t, formatters, loop).map(detail => (
        <Text
          key={detail}
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {detail}
        </Text>
      ))}
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.sm, justifyContent: 'space-between' },
    notice: { minHeight: OPTION_HEIGHT },
    option: {
      alignItems: 'center',
      borderColor: colors.divider,
      borderRadius: RADII.lg,
      borderWidth: 2,
      flex: 1,
      justifyContent: 'center',
      minHeight: OPTION_HEIGHT,
      paddingVertical: SPACING.xs,
    },
    selectedOption: { backgroundColor: colors.accentContainer, borderColor: colors.accent },
  });
