import {View} from 'react-native';
import {useHasActiveTrack} from '../../hooks/useRecording';
import {useSketchState} from '../../hooks/useSketch';
import {shadows} from '../../styles/theme';
import {createThemedStyles} from '../../styles/themeContext';
import {DraftsBanner} from '../drafts/DraftsBanner';
import {MapSearchBar} from '../search/MapSearchBar';
import {EmptyMapNotice} from './EmptyMapNotice';
import {LayersButton} from './layers/LayersButton';
import {TileFailureBanner} from './layers/TileNotices';
import {MapBottomBar, MapTopBar} from './MapBars';
import {MapSheets} from './MapSheets';
import {MapToolbar} from './MapToolbar';
import {NewPostButton} from './NewPostButton';
import {OwnersButton} from './owners/OwnersButton';
import {PointMap} from './PointMap';
import {SearchMarker} from './SearchMarker';
import {AddPointButton} from './sketch/AddPointButton';
import {Crosshair} from './sketch/Crosshair';
import {SketchMapButtons} from './sketch/SketchMapButtons';
import {SketchOverlays} from './sketch/SketchOverlays';
import {SketchPanel} from './sketch/SketchPanel';
import {useSketchFraming} from './sketch/useSketchFraming';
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
  const sketch = useSketchState(state => state.sketch);
  const frameSketch = useSketchFraming(sketch);
  return (
    <View style={styles.screen} onLayout={onScreenLayout}>
      <PointMap
        insets={insets}
        isSelectable={!sketch}
        centerContent={sketch && sketch.tool !== 'walk' && <Crosshair />}>
        <SearchMarker />
        <LocationOverlays />
        <SketchOverlays />
      </PointMap>
      <MapTopBar>
        <MapSearchBar />
        {/* On a small screen, banners would cover the crosshair. */}
        {sketch ? (
          <SketchMapButtons />
        ) : (
          <>
            <SyncBanner
              offlineDetail={
                hasActiveTrack ? 'your track is saved on this phone' : undefined
              }
            />
            <TileFailureBanner />
            <DraftsBanner style={shadows.card} />
            <AddPointButton />
          </>
        )}
      </MapTopBar>
      <MapBottomBar
        onLayout={event => {
          onBottomBarLayout(event);
          frameSketch();
        }}>
        {sketch ? (
          <SketchPanel sketch={sketch} />
        ) : (
          <RecordingPanel>
            <AccuracyPill />
            <EmptyMapNotice />
            <MapToolbar>
              <LayersButton />
              <OwnersButton />
              <LocateButton />
              <TrackButton />
              <NewPostButton />
            </MapToolbar>
          </RecordingPanel>
        )}
      </MapBottomBar>
      <MapSheets />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceMuted},
}));
