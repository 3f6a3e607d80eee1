import {View} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {radius, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/themeContext';

export function PlaceIcon({name}: {name: IconName}) {
  return (
    <View style={useStyles().disc}>
      <Icon name={name} size={20} color="primary" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  disc: {
    padding: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
