import {View} from 'react-native';
import {shadows} from '../../styles/theme';
import {createThemedStyles} from '../../styles/themeContext';
import {DraftsBanner} from '../drafts/DraftsBanner';
import {MapSearchBar} from '../search/MapSearchBar';
import {MapBottomBar, MapTopBar} from './MapBars';
import {MapSheets} from './MapSheets';
import {MapToolbar} from './MapToolbar';
import {NewPostButton} from './NewPostButton';
import {OwnersButton} from './owners/OwnersButton';
import {PointMap} from './PointMap';
import {SearchMarker} from './SearchMarker';
import {EmptyMapNotice, SyncBanner} from './SyncStatus';
import {useMapLayout} from './useMapLayout';

export function MapScreen() {
  const styles = useStyles();
  const {insets, onScreenLayout, onBottomBarLayout} = useMapLayout();
  return (
    <View style={styles.screen} onLayout={onScreenLayout}>
      <PointMap insets={insets}>
        <SearchMarker />
      </PointMap>
      <MapTopBar>
        <MapSearchBar />
        <SyncBanner />
        <DraftsBanner style={shadows.card} />
      </MapTopBar>
      <MapBottomBar onLayout={onBottomBarLayout}>
        <EmptyMapNotice />
        <MapToolbar>
          <OwnersButton />
          <NewPostButton />
        </MapToolbar>
      </MapBottomBar>
      <MapSheets />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceMuted},
}));
