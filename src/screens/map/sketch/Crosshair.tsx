import Svg, {Circle, G, Path} from 'react-native-svg';
import {lightTheme, overlayColors} from '../../../styles/theme';

const SIZE = 56;
const TICKS = 'M28 3v16M28 37v16M3 28h16M37 28h16';

/** Dark over a white casing, so that it reads on every base map. */
export function Crosshair() {
  const strokes = [
    {stroke: overlayColors.foreground, strokeWidth: 5},
    {stroke: lightTheme.colors.text, strokeWidth: 2},
  ];
  return (
    <Svg width={SIZE} height={SIZE}>
      {strokes.map(stroke => (
        <G key={stroke.stroke} fill="none" strokeLinecap="round" {...stroke}>
          <Circle cx={28} cy={28} r={16} />
          <Circle cx={28} cy={28} r={0.5} />
          <Path d={TICKS} />
        </G>
      ))}
    </Svg>
  );
}
