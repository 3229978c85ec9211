import logo from '@iconify-icons/logos/google-icon';
import type { ComponentProps } from 'react';

import { Button } from '../components/common/Button';
import { useColorScheme } from '../hooks/useColorScheme';
import styles from './SocialLoginButtons.module.css';

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${logo.width} ${logo.height}">${logo.body}</svg>`;
const LOGO_URL = `data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}`;

/** Google's branding guidelines fix the logo and these colors, and its app review checks them. */
const COLORS = {
  light: { backgroundColor: '#FFFFFF', borderColor: '#747775', color: '#1F1F1F' },
  dark: { backgroundColor: '#131314', borderColor: '#8E918F', color: '#E3E3E3' },
};

export function GoogleButton({ children, ...props }: ComponentProps<typeof Button>) {
  return (
    <Button
      variant="outlined"
      className={styles.google}
      style={COLORS[useColorScheme()]}
      {...props}
    >
      {!props.isLoading && <img src={LOGO_URL} alt="" height={20} />}
      {children}
    </Button>
  );
}
