import type {ComponentProps, ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {radius, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/themeContext';

const AVATAR_SIZE = 80;
const BAND_HEIGHT = 64;

interface PersonCardProps {
  user: ComponentProps<typeof Avatar>['user'];
  subtitle?: string;
  children?: ReactNode;
}

export function PersonCard({user, subtitle, children}: PersonCardProps) {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.band} />
      <View style={styles.identity}>
        <View style={styles.avatarRing}>
          <Avatar user={user} size={AVATAR_SIZE} />
        </View>
        <AppText role="heading" variant="sheetTitle" isCentered>
          {user.displayName}
        </AppText>
        {subtitle ? (
          <AppText color="textSecondary" isCentered>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  band: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: BAND_HEIGHT,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.primary,
  },
  identity: {gap: 2, paddingTop: spacing.xs},
  avatarRing: {
    alignSelf: 'center',
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
