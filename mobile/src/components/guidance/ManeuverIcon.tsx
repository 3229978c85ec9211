import type { Maneuver } from '@spokeway/core/api/generated';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import { Icon, type IconName } from '../common/Icon';

interface Arrow {
  shaft: string;
  /** The head's x, y and clockwise rotation. */
  head: [number, number, number];
  /** The way not taken. */
  branch?: string;
}

const STRAIGHT: Arrow = { shaft: 'M24 43V18', head: [24, 18, 0] };
const SLIGHT: Arrow = { shaft: 'M17 43V31q0-4 3-7l8-8', head: [28, 16, 45] };
const TURN: Arrow = { shaft: 'M11 43V27a9 9 0 0 1 9-9h11', head: [31, 18, 90] };
const SHARP: Arrow = { shaft: 'M12 43V13q0-8 6-2l13 14', head: [31, 25, 137] };
const KEEP: Arrow = {
  shaft: 'M22 43V35q0-4 4-8t6-10',
  head: [32, 17, 18],
  branch: 'M22 35q0-4-4-8t-8-16',
};
const U_TURN: Arrow = { shaft: 'M36 43V18a10.5 10.5 0 0 0-21 0v9', head: [15, 27, 180] };

/** An arrow points right unless it is mirrored. */
const SHAPES: Record<Exclude<Maneuver['type'], 'roundabout'>, IconName | [Arrow, 'mirrored'?]> = {
  depart: [STRAIGHT],
  straight: [STRAIGHT],
  slightLeft: [SLIGHT, 'mirrored'],
  left: [TURN, 'mirrored'],
  sharpLeft: [SHARP, 'mirrored'],
  slightRight: [SLIGHT],
  right: [TURN],
  sharpRight: [SHARP],
  keepLeft: [KEEP, 'mirrored'],
  keepRight: [KEEP],
  uTurn: [U_TURN],
  ferry: 'ferry',
  steps: 'stairs',
  push: 'walk',
  stopover: 'map-marker',
  arrive: 'flag-checkered',
};

interface ManeuverIconProps {
  maneuver: Pick<Maneuver, 'type'> & Partial<Pick<Maneuver, 'exitNumber'>>;
  size: number;
  color: string;
}

export function ManeuverIcon({ maneuver: { type, exitNumber }, size, color }: ManeuverIconProps) {
  const stroke = { fill: 'none', stroke: color, strokeWidth: 6.5, strokeLinecap: 'round' } as const;
  if (type === 'roundabout') {
    return (
      <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
        <Circle {...stroke} strokeWidth={5} cx={24} cy={19} r={15} />
        <Path {...stroke} d="M24 36v8" />
        <SvgText
          x={24}
          y={26}
          fill={color}
          fontFamily="Comfortaa-Bold"
          fontSize={19}
          textAnchor="middle"
        >
          {exitNumber}
        </SvgText>
      </Svg>
    );
  }
  const shape = SHAPES[type];
  if (typeof shape === 'string') {
    return <Icon name={shape} size={size} style={{ color }} />;
  }
  const [{ shaft, head, branch }, mirroring] = shape;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <G transform={mirroring && 'matrix(-1 0 0 1 48 0)'}>
        {branch && <Path {...stroke} d={branch} opacity={0.35} />}
        <Path {...stroke} d={shaft} />
        <Path
          d="M-10 0 0-12 10 0Z"
          fill={color}
          stroke={color}
          strokeLinejoin="round"
          strokeWidth={2}
          transform={`translate(${head[0]} ${head[1]}) rotate(${head[2]})`}
        />
      </G>
    </Svg>
  );
}
