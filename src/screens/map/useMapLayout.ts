import {useState} from 'react';
import {useWindowDimensions, type LayoutChangeEvent} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useMapState} from '../../hooks/useMap';
import {useIsOnline} from '../../hooks/useRuntime';
import {sizes, spacing} from '../../styles/theme';

const POINT_SHEET_HEIGHT_FRACTION = 0.56;

/** The search bar with its margins. */
const TOP_BAR_HEIGHT = spacing.md + sizes.control + spacing.sm;
const OFFLINE_BANNER_HEIGHT = 40;
/** The toolbar with its margin, until the bottom bar is measured. */
const TOOLBAR_HEIGHT = 78;

/** Every sheet over the map opens at the same height. */
export const MAP_SHEET_SNAP_POINTS = [
  `${Math.round(POINT_SHEET_HEIGHT_FRACTION * 100)}%`,
  '100%',
];

/** Measures how much of the map the bars and an open sheet cover. */
export function useMapLayout() {
  const safeArea = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const isSheetOpen = useMapState(state => state.sheet !== null);
  const isOnline = useIsOnline();
  const [screenHeight, setScreenHeight] = useState(windowSize.height);
  const [bottomBarHeight, setBottomBarHeight] = useState(TOOLBAR_HEIGHT);

  /** A covered screen can be laid out with no size, which is ignored. */
  function createLayoutHandler(setHeight: (height: number) => void) {
    return ({nativeEvent: {layout}}: LayoutChangeEvent) => {
      if (layout.width > 0) {
        setHeight(layout.height);
      }
    };
  }

  // Only above a sheet is the map so short that the banner would cover a selection.
  const bannerHeight = isSheetOpen && !isOnline ? OFFLINE_BANNER_HEIGHT : 0;
  const sheetHeight = Math.round(screenHeight * POINT_SHEET_HEIGHT_FRACTION);
  return {
    insets: {
      top: safeArea.top + TOP_BAR_HEIGHT + bannerHeight,
      bottom: isSheetOpen ? sheetHeight : bottomBarHeight,
    },
    onScreenLayout: createLayoutHandler(setScreenHeight),
    onBottomBarLayout: createLayoutHandler(setBottomBarHeight),
  };
}
