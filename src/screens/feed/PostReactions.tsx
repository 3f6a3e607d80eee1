import type {ComponentProps} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {PressableSurface} from '../../components/PressableSurface';
import {useFormatters} from '../../hooks/useFormatters';
import {usePostLike} from '../../hooks/usePostLike';
import {radius, sizes, spacing, type ColorToken} from '../../styles/theme';
import {createThemedStyles} from '../../styles/themeContext';
import type {Post} from '../../types/post';
import {usePostPoint} from './usePostPoint';

interface ReactionChipProps extends ComponentProps<typeof PressableSurface> {
  icon: IconName;
  label: string;
  iconColor?: ColorToken;
  labelColor?: ColorToken;
}

function ReactionChip({
  icon,
  label,
  labelColor = 'text',
  iconColor = labelColor,
  ...pressableProps
}: ReactionChipProps) {
  const styles = useStyles();
  return (
    <PressableSurface {...pressableProps} style={styles.target}>
      <View style={styles.chip}>
        <Icon name={icon} size={18} color={iconColor} />
        <AppText
          variant="labelStrong"
          color={labelColor}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
      </View>
    </PressableSurface>
  );
}

interface PostReactionsProps {
  post: Post;
  onPressComments(): void;
}

/** The like, comment and point chips. */
export function PostReactions({post, onPressComments}: PostReactionsProps) {
  const styles = useStyles();
  const {formatNumber, formatCount} = useFormatters();
  const {isLiked, likeCount, toggleLike} = usePostLike(post);
  const {pointName, showOnMap} = usePostPoint(post);
  return (
    <View style={styles.row}>
      <ReactionChip
        aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
        icon={isLiked ? 'favorite' : 'favorite-border'}
        iconColor={isLiked ? 'error' : 'text'}
        label={formatNumber(likeCount)}
        onPress={toggleLike}
      />
      <ReactionChip
        aria-label={`Comment, ${formatCount(post.commentCount, 'comment')}`}
        icon="chat-bubble-outline"
        label={formatNumber(post.commentCount)}
        onPress={onPressComments}
      />
      <View style={styles.point}>
        <ReactionChip
          aria-label={`Show ${pointName} on the map`}
          icon="place"
          label={pointName}
          labelColor="accentText"
          onPress={showOnMap}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  target: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  // Moves to its own line when large text leaves less than `flexBasis`.
  point: {flexGrow: 1, flexBasis: 120, minWidth: 0, alignItems: 'flex-end'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  label: {flexShrink: 1},
}));
