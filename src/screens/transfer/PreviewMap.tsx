import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {AreaOverlay} from '../../components/map/AreaOverlay';
import {MapCanvas} from '../../components/map/MapCanvas';
import {SpotOverlay} from '../../components/map/SpotOverlay';
import {useFormatters} from '../../hooks/useFormatters';
import {radius, spacing} from '../../styles/theme';
import type {Bounds} from '../../types/geometry';
import type {ImportDetail} from '../../types/import';
import {listPolygons} from '../../utils/map/bounds';
import {toLatLng} from '../../utils/map/mercator';
import {OVERLAY_BUDGET} from '../../utils/map/scene';

interface PreviewMapProps {
  bounds: Bounds;
  outlines: ImportDetail['outlines'];
  pointCount: number;
}

function renderOverlays(
  outline: ImportDetail['outlines'][number],
  index: number,
) {
  if (outline.type === 'Point') {
    const position = toLatLng(outline.coordinates);
    return [
      <SpotOverlay
        key={index}
        name="Spot to import"
        shape="circle"
        color="green"
        {...position}
      />,
    ];
  }
  return listPolygons(outline).map((rings, partIndex) => (
    <AreaOverlay
      key={`${index}/${partIndex}`}
      name="Area to import"
      rings={rings}
      color="green"
    />
  ));
}

export function PreviewMap({bounds, outlines, pointCount}: PreviewMapProps) {
  const {formatNumber} = useFormatters();
  const target = useMemo(() => ({bounds}), [bounds]);
  const overlays = useMemo(
    () => outlines.flatMap(renderOverlays).slice(0, OVERLAY_BUDGET),
    [outlines],
  );
  return (
    <View style={styles.container}>
      <MapCanvas target={target} isInteractive={false} style={styles.map}>
        {overlays}
      </MapCanvas>
      {outlines.length < pointCount && (
        <AppText variant="label" color="textSecondary">
          This picture shows a sample. All {formatNumber(pointCount)} will be
          imported.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm},
  map: {height: 240, borderRadius: radius.card},
});
