import {
  Dimensions,
  type StyleProp,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  type TextStyle,
} from 'react-native';

import type { SystemText } from '../../mobile/src/platform/platform';

const DEFAULT_BROWSER_FONT_SIZE = 16;

/** The browser's font size setting takes the place of the phone's. */
const fontScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_BROWSER_FONT_SIZE;

/** react-native-web ignores `allowFontScaling` and `maxFontSizeMultiplier`. */
function scaleStyle({
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
}: Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier' | 'style'>): StyleProp<TextStyle> {
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [
    style,
    { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
  ];
}

export const browserSystemText: SystemText = {
  Text: props => <Text {...props} style={scaleStyle(props)} />,
  TextInput: props => <TextInput {...props} style={scaleStyle(props)} />,
};

/** Makes `useWindowDimensions` report the scale. react-native-web resets it to 1 on each resize. */
export function reportFontScale(): void {
  const setFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
}
