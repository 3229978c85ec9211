import { useWindowDimensions } from 'react-native';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

/** The main button, an icon button, the gaps and all padding of an `ActionBar`. */
const RESERVED_WIDTH = 315;
const CHARACTER_WIDTH = 10;

interface SecondaryActionProps {
  label: string;
  icon: IconName;
  isDisabled?: boolean;
  onPress(): void;
}

/** The middle of three buttons in an `ActionBar`. Where its label does not fit, it shows `icon`. */
export function SecondaryAction({ icon, ...props }: SecondaryActionProps) {
  const { width, fontScale } = useWindowDimensions();
  const requiredWidth = (RESERVED_WIDTH + props.label.length * CHARACTER_WIDTH) * fontScale;

  return requiredWidth <= width ? (
    <Button variant="tonal" {...props} />
  ) : (
    <IconButton variant="tonal" icon={icon} {...props} />
  );
}
