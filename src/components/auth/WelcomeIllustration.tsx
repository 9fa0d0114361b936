import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { createStylesHook, useTheme } from '../../styles/theme';

function Tree({ x, y, size }: { x: number; y: number; size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <G>
      <Circle cx={x} cy={y} r={size} fill={colors.illustrationFoliage} />
      <Path
        d={`M${x} ${y + size * 2}V${y}m0 ${size * 0.55}l${size * 0.36} ${size * -0.36}`}
        stroke={colors.illustrationTrunk}
        strokeWidth={size / 6}
        strokeLinecap="round"
      />
    </G>
  );
}

/** A parent pushing a pram, with a toddler following. The ground is at y = 0. */
function Family(): ReactElement {
  const { colors } = useTheme();
  const figureColor = colors.illustrationFigure;
  return (
    <G stroke={figureColor} strokeLinecap="round" strokeLinejoin="round" fill="none">
      <Circle cx={3} cy={-102} r={10} fill={figureColor} strokeWidth={0} />
      <Path d="M0-80l-4 30" strokeWidth={18} />
      <Path d="M-6-48l-5 23-13 20M-2-48l13 19 3 24" strokeWidth={10} />
      <Path d="M2-81l13 17 17 2M-3-81l-14 19-12 13" strokeWidth={7} />
      <Path d="M32-62l8 1 7 16M60-24l-3 16M82-24l3 16" strokeWidth={4} />
      <Path d="M46-45h52c0 14-9 22-20 22H66c-11 0-20-8-20-22z" fill={figureColor} strokeWidth={2} />
      <Path d="M74-52v-23c13 0 23 9 24 23z" fill={colors.illustrationSun} strokeWidth={3} />
      <Circle cx={57} cy={-8} r={7} strokeWidth={4} fill={colors.illustrationNearHill} />
      <Circle cx={85} cy={-8} r={7} strokeWidth={4} fill={colors.illustrationNearHill} />
      <Circle cx={-47} cy={-52} r={7.5} fill={figureColor} strokeWidth={0} />
      <Path d="M-47-36l-1 13" strokeWidth={12} />
      <Path d="M-50-22l-6 20M-46-22l5 9v11" strokeWidth={6.5} />
      <Path d="M-46-37l10-4 7-8M-49-37l-9 10" strokeWidth={5} />
    </G>
  );
}

export function WelcomeIllustration(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 -180 390 600"
        preserveAspectRatio="xMidYMax slice"
        style={styles.picture}
      >
        <Circle cx={296} cy={150} r={42} fill={colors.illustrationSun} />
        <G fill={colors.illustrationCloud}>
          <Rect x={44} y={132} width={96} height={26} rx={13} />
          <Circle cx={84} cy={133} r={19} />
          <Rect x={222} y={168} width={76} height={22} rx={11} />
          <Circle cx={254} cy={169} r={15} />
        </G>
        <Path
          d="M0 252c70-44 130-22 190 6s130 34 200-26v188H0z"
          fill={colors.illustrationFarHill}
        />
        <Path
          d="M0 330c70-30 140-32 210-14s120 20 180-8v112H0z"
          fill={colors.illustrationNearHill}
        />
        <Tree x={84} y={274} size={20} />
        <Tree x={44} y={262} size={30} />
        <Tree x={346} y={276} size={26} />
        <Path d="M0 414c130-26 260-26 390-6v14H0z" fill={colors.background} />
        <G transform="translate(178 394)">
          <Family />
        </G>
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: { flexGrow: 1, minHeight: 190, backgroundColor: colors.illustrationSky },
  picture: { position: 'absolute', bottom: -1 },
}));
