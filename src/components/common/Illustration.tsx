import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { createStylesHook, useTheme } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';

const WIDTH = 196;
const HEIGHT = 136;
/** In a shorter window, the full size would push the action under it off the screen. */
const COMPACT_WINDOW_HEIGHT = 640;
const COMPACT_SCALE = 0.7;

/** A small landscape with an icon standing on the hill. */
export function Illustration({ icon }: { icon: IconName }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const scale = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? COMPACT_SCALE : 1;
  const size = { width: WIDTH * scale, height: HEIGHT * scale };
  return (
    <View aria-hidden style={[styles.frame, size]}>
      <Svg {...size} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Circle cx={148} cy={38} r={15} fill={colors.illustrationSun} />
        <Path d="M0 80C38 56 72 68 104 84s62 6 92-12v64H0z" fill={colors.illustrationFarHill} />
        <Path d="M0 112c56-20 128-20 196 0v24H0z" fill={colors.illustrationNearHill} />
        <Rect x={34.5} y={80} width={3} height={24} rx={1.5} fill={colors.illustrationFigure} />
        <Circle cx={36} cy={76} r={14} fill={colors.illustrationFoliage} />
        <Rect x={161.5} y={88} width={3} height={18} rx={1.5} fill={colors.illustrationFigure} />
        <Circle cx={163} cy={85} r={10} fill={colors.illustrationFoliage} />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={56 * scale} color="illustrationFigure" />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    alignSelf: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.illustrationSky,
  },
  icon: { position: 'absolute', top: '33%', left: 0, right: 0, alignItems: 'center' },
}));
