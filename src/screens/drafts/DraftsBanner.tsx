import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {Banner} from '../../components/Banner';
import {useDrafts} from '../../hooks/useDrafts';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsOnline} from '../../hooks/useRuntime';

/** Keeps its value while a form covers the screen, since an open form is a draft too. */
function useDraftCount(): number {
  const currentCount = useDrafts().length;
  const isFocused = useIsFocused();
  const [shownCount, setShownCount] = useState(currentCount);
  if (isFocused && shownCount !== currentCount) {
    setShownCount(currentCount);
  }
  return shownCount;
}

/** Counts the unsent posts and edits, and leads to their list. */
export function DraftsBanner({style}: {style?: StyleProp<ViewStyle>}) {
  const navigation = useNavigation();
  const draftCount = useDraftCount();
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
