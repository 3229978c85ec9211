import { StyleSheet, useWindowDimensions } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

/** The icon button, the main button's icon, the gaps and the padding of an `ActionBar`. */
const FIXED_WIDTH = 164;
const MAIN_LABEL_WIDTH = 88;
const REGULAR_METRICS = { padding: 40, characterWidth: 10 };
const COMPACT_METRICS = { padding: 28, characterWidth: 8.5 };

interface SecondaryActionProps {
  /** A label of several words is set smaller, and may wrap. */
  label: string;
  icon: IconName;
  isDisabled?: boolean;
  onPress(): void;
}

/** The middle of three buttons in an `ActionBar`. Where its label does not fit, it shows `icon`. */
export function SecondaryAction({ icon, ...props }: SecondaryActionProps) {
  const { width, fontScale } = useWindowDimensions();
  const wordLengths = props.label.split(' ').map(word => word.length);
  const isCompact = wordLengths.length > 1;
  const { padding, characterWidth } = isCompact ? COMPACT_METRICS : REGULAR_METRICS;
  const textWidth = MAIN_LABEL_WIDTH + Math.max(...wordLengths) * characterWidth;
  const requiredWidth =
    FIXED_WIDTH + padding + textWidth * Math.min(fontScale, MAX_COMPACT_FONT_SCALE);

  return requiredWidth <= width ? (
    <Button variant="tonal" isCompact={isCompact} style={styles.button} {...props} />
  ) : (
    <IconButton variant="tonal" icon={icon} {...props} />
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
