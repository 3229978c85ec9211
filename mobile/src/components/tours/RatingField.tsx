import { SPACING } from '@spokeway/core/design/dimensions';
import { MAX_RATING } from '@spokeway/core/tours/rating';
import { type TourForm, useTourChoiceField } from '@spokeway/core/tours/useTourForm';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { AirbnbRating } from 'react-native-ratings';

import starImage from '../../assets/images/star.png';
import { useTheme } from '../../theme/theme';
import { Text } from '../common/Text';

/** With the library's margin of 3 pt, each star is a target of 46 pt. */
const STAR_SIZE = 40;
/** Makes a selected star differ in brightness, not in hue alone. */
const UNSELECTED_ALPHA_HEX = '73';
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function RatingField({ form }: { form: TourForm }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { value, onChange, error } = useTourChoiceField(form, 'rating');
  const rating = value ?? 0;
  // React 19 ignores the library's `defaultProps`, and its types omit `unSelectedColor`.
  const starProps = {
    count: MAX_RATING,
    starImage,
    selectedColor: colors.rating,
    unSelectedColor: `${colors.controlOutline}${UNSELECTED_ALPHA_HEX}`,
  };

  function adjustRating({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onChange(Math.min(Math.max(rating + step, 1), MAX_RATING));
  }

  // The library's stars have no labels, so a screen reader gets one adjustable control.
  return (
    <View style={styles.field}>
      <Text variant="labelStrong">{t('tours.experiences.rating')}</Text>
      <View
        accessible
        role="slider"
        aria-label={t('tours.experiences.rating')}
        aria-valuetext={t('tours.ratingLabel', { rating })}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={adjustRating}
      >
        <AirbnbRating
          {...starProps}
          size={STAR_SIZE}
          defaultRating={rating}
          onFinishRating={onChange}
        />
      </View>
      {error && (
        <Text variant="label" color="error" aria-live="polite">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { alignItems: 'flex-start', gap: SPACING.xs } });
