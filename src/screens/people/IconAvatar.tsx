import {View} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {radius} from '../../styles/theme';
import {createThemedStyles} from '../../styles/themeContext';

/** Takes the position of an avatar in a row that is not a person. */
export function IconAvatar({icon}: {icon: IconName}) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={icon} color="primary" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
