import type {ReactNode} from 'react';
import {View} from 'react-native';
import {radius} from '../../styles/theme';
import {createThemedStyles} from '../../styles/themeContext';

const SIZE = 64;

/** The square that leads a row of a post or a draft. */
export function RowThumbnail({children}: {children: ReactNode}) {
  return (
    <View aria-hidden style={useStyles().square}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  square: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
}));
