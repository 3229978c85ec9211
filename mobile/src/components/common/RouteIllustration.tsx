import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../theme/theme';

const LOOP_PATH =
  'M27 27 38 24 43 12 57 9 64 19 79 22 84 35 73 43 62 41 55 50 68 60 66 76 54 88 42 80 27 82 18 68 24 55 19 42Z';

/** A round trip that starts at a node. */
export function RouteIllustration({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path
        d={LOOP_PATH}
        fill="none"
        stroke={colors.accent}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Circle
        cx={27}
        cy={27}
        r={8}
        fill={colors.nodeBadge}
        stroke={colors.onNodeBadge}
        strokeWidth={2.5}
      />
    </Svg>
  );
}
