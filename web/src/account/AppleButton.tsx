import { mdiApple } from '@mdi/js';
import type { ComponentProps } from 'react';

import { Button } from '../components/common/Button';
import { useColorScheme } from '../hooks/useColorScheme';
import styles from './SocialLoginButtons.module.css';

/** Apple's guidelines allow only black and white. */
const COLORS = {
  light: { backgroundColor: 'black', color: 'white' },
  dark: { backgroundColor: 'white', color: 'black' },
};

export function AppleButton(props: ComponentProps<typeof Button>) {
  return (
    <Button icon={mdiApple} className={styles.apple} style={COLORS[useColorScheme()]} {...props} />
  );
}
