import { useId } from 'react';
import Svg, {
  Circle,
  Defs,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { colors } from '../stylesheets/theme';

/** The Moonquill mark: a gold crescent with a white quill. */
const Mark = ({ size = 48 }) => {
  const glowId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0.3} stopColor={colors.accent} stopOpacity={0.35} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={50} cy={50} r={50} fill={`url(#${glowId})`} />
      <Path
        d="M52 16A34 34 0 1 0 83 60 27 27 0 0 1 52 16Z"
        fill={colors.accent}
      />
      <Path
        d="M88 12C70 14 55 28 51 52l5-3 1 3c9-2 15-7 19-13l-6 0 9-5c3-4 5-8 6-12l-5 1 6-4Z"
        fill={colors.light}
      />
      <Path
        d="M76 22C62 34 52 50 45 68"
        stroke={colors.light}
        strokeWidth={2.6}
        strokeLinecap="round"
        fill="none"
      />
      <Path
        d="M79 20C69 28 61 38 55 49"
        stroke={colors.lavender}
        strokeWidth={1.4}
        strokeLinecap="round"
        fill="none"
      />
    </Svg>
  );
};

export default Mark;
