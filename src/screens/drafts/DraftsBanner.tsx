import {useNavigation} from '@react-navigation/native';
import type {StyleProp, ViewStyle} from 'react-native';
import {Banner} from '../../components/Banner';
import {useDrafts} from '../../hooks/useDrafts';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsOnline} from '../../hooks/useRuntime';

/** Counts the unsent posts and edits, and leads to their list. */
export function DraftsBanner({style}: {style?: StyleProp<ViewStyle>}) {
  const navigation = useNavigation();
  const draftCount = useDrafts().length;
  const isOnline = useIsOnline();
  const {formatCount} = useFormatters();
  const status = isOnline ? 'ready to send' : 'saved on this phone';
  return (
    draftCount > 0 && (
      <Banner
        icon="drafts"
        tone="accent"
        message={`${formatCount(draftCount, 'draft')} ${status}`}
        action={{label: 'Review', onPress: () => navigation.navigate('Drafts')}}
        style={style}
      />
    )
  );
}
