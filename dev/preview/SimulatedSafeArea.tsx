import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const HOME_BUTTON_PHONE = { maxHeight: 736, insets: { top: 20, right: 0, bottom: 0, left: 0 } };
const NOTCHED_PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Supplies the insets that an iPhone of the window's height has. */
export function SimulatedSafeArea({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  const insets =
    height <= HOME_BUTTON_PHONE.maxHeight ? HOME_BUTTON_PHONE.insets : NOTCHED_PHONE_INSETS;

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
