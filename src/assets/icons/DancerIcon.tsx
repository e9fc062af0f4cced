import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

interface Props {
  color: string;
  height: number;
  /** Two dancers in step, in place of one inside a loop. */
  pair?: boolean;
}

function Figure({ color }: { color: string }): ReactNode {
  return (
    <G stroke={color} fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Circle cx={29} cy={13} r={7} fill={color} stroke="none" />
      <Path d="M31 28 L34 43" strokeWidth={11} />
      <Path d="M31 27 L44 19 L49 5 M30 27 L18 34 L6 29" strokeWidth={6} />
      <Path d="M33 45 L25 59 L24 75 M35 45 L49 52 L45 67" strokeWidth={7.5} />
    </G>
  );
}

export function DancerIcon({ color, height, pair }: Props): ReactNode {
  return (
    <Svg width={height * 1.4} height={height} viewBox="0 0 112 80" aria-hidden>
      <Figure color={color} />
      {pair ? (
        <G transform="translate(52 0)" opacity={0.45}>
          <Figure color={color} />
        </G>
      ) : (
        <Path
          d="M98 36 A16 16 0 1 0 99 50 M99 23 L99 37 L85 37"
          stroke={color}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
          opacity={0.45}
        />
      )}
    </Svg>
  );
}
