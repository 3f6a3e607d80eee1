import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {radius, shadows} from '../styles/theme';
import {useTheme} from '../styles/themeContext';
import {Icon, type IconName} from './Icon';

const WIDTH = 184;
const HEIGHT = 120;
const HEDGE_CENTERS = [
  [14, 73],
  [25, 69],
  [36, 69],
  [146, 63],
  [158, 59],
  [170, 60],
];

/** Fields and a hedge behind an icon that names the state. */
export function Illustration({icon}: {icon: IconName}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Rect width={WIDTH} height={HEIGHT} fill={colors.surfaceMuted} />
        <Circle cx={150} cy={28} r={12} fill={colors.warning} opacity={0.6} />
        {HEDGE_CENTERS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={8} fill={colors.accent} />
        ))}
        <Path
          d="M0 78C40 66 70 80 104 74S160 60 184 68V120H0Z"
          fill={colors.border}
        />
        <Path
          d="M0 98C50 84 110 104 184 88V120H0Z"
          fill={colors.accent}
          opacity={0.45}
        />
      </Svg>
      <View style={[styles.badge, {backgroundColor: colors.surface}]}>
        <Icon name={icon} size={32} color="primary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: WIDTH,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  badge: {padding: 14, borderRadius: radius.pill, ...shadows.card},
});
