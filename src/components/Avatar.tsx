import {StyleSheet, Text, View} from 'react-native';
import type {FilePath} from '../services/device/types/files';
import {avatarColors, overlayColors, radius} from '../styles/theme';
import {getInitials, hashToIndex} from '../utils/text';
import {Icon} from './Icon';
import {LocalImage} from './media/LocalImage';
import {MediaImage} from './media/MediaImage';

interface AvatarProps {
  user: {id: string; displayName: string | null; avatarMediaId?: string | null};
  /** A photo that is not saved yet. */
  localPath?: FilePath;
  size?: number;
}

/** The user's photo over their initials, which show until it has loaded. */
export function Avatar({user, localPath, size = 40}: AvatarProps) {
  const backgroundColor =
    avatarColors[hashToIndex(user.id, avatarColors.length)];
  const initials = getInitials(user.displayName ?? '');
  return (
    <View
      aria-hidden
      style={[styles.circle, {width: size, height: size, backgroundColor}]}>
      {initials ? (
        <Text
          allowFontScaling={false}
          style={[styles.initials, {fontSize: size * 0.38}]}>
          {initials}
        </Text>
      ) : (
        <Icon
          name="person"
          size={size * 0.6}
          fixedColor={overlayColors.foreground}
        />
      )}
      {user.avatarMediaId && (
        <MediaImage mediaId={user.avatarMediaId} size="small" fallback={null} />
      )}
      {localPath && <LocalImage path={localPath} />}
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
