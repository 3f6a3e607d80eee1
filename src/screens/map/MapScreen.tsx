import {View} from 'react-native';
import {useHasActiveTrack} from '../../hooks/useRecording';
import {shadows} from '../../styles/theme';
import {createThemedStyles} from '../../styles/themeContext';
import {DraftsBanner} from '../drafts/DraftsBanner';
import {MapSearchBar} from '../search/MapSearchBar';
import {EmptyMapNotice} from './EmptyMapNotice';
import {MapBottomBar, MapTopBar} from './MapBars';
import {MapSheets} from './MapSheets';
import {MapToolbar} from './MapToolbar';
import {NewPostButton} from './NewPostButton';
import {OwnersButton} from './owners/OwnersButton';
import {PointMap} from './PointMap';
import {SearchMarker} from './SearchMarker';
import {SyncBanner} from './SyncStatus';
import {AccuracyPill} from './tracking/AccuracyPill';
import {LocateButton} from './tracking/LocateButton';
import {LocationOverlays} from './tracking/LocationOverlays';
import {RecordingPanel} from './tracking/RecordingPanel';
import {TrackButton} from './tracking/TrackButton';
import {useMapLayout} from './useMapLayout';

export function MapScreen() {
  const styles = useStyles();
  const {insets, onScreenLayout, onBottomBarLayout} = useMapLayout();
  const hasActiveTrack = useHasActiveTrack();
  return (
    <View style={styles.screen} onLayout={onScreenLayout}>
      <PointMap insets={insets}>
        <SearchMarker />
        <LocationOverlays />
      </PointMap>
      <MapTopBar>
        <MapSearchBar />
        <SyncBanner
          offlineDetail={
            hasActiveTrack ? 'your track is saved on this phone' : undefined
          }
        />
        <DraftsBanner style={shadows.card} />
      </MapTopBar>
      <MapBottomBar onLayout={onBottomBarLayout}>
        <RecordingPanel>
          <AccuracyPill />
          <EmptyMapNotice />
          <MapToolbar>
            <OwnersButton />
            <LocateButton />
            <TrackButton />
            <NewPostButton />
          </MapToolbar>
        </RecordingPanel>
      </MapBottomBar>
      <MapSheets />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceMuted},
}));
