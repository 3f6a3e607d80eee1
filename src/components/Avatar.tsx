import {StyleSheet, Text, View} from 'react-native';
import {avatarColors, overlayColors, radius} from '../styles/theme';
import {getInitials, hashToIndex} from '../utils/text';

interface AvatarProps {
  user: {id: string; displayName: string | null; avatarMediaId?: string | null};
  size?: number;
}

export function Avatar({user, size = 40}: AvatarProps) {
  const backgroundColor =
    avatarColors[hashToIndex(user.id, avatarColors.length)];
  return (
    <View
      aria-hidden
      style={[styles.circle, {width: size, height: size, backgroundColor}]}>
      <Text
        allowFontScaling={false}
        style={[styles.initials, {fontSize: size * 0.38}]}>
        {getInitials(user.displayName ?? '')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  initials: {color: overlayColors.foreground, fontWeight: '700'},
});
