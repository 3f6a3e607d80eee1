import {Fragment, memo} from 'react';
import {useDevice} from '../../hooks/useRuntime';
import {mapColors} from '../../styles/mapColors';
import type {LatLng} from '../../types/geometry';
import {Z_INDEXES} from './zIndexes';

/** A route in blue over white. No line joins one segment to the next. */
export const TrackLine = memo(function TrackLine({
  segments,
}: {
  segments: LatLng[][];
}) {
  const {Polyline} = useDevice().mapOverlays;
  return segments.map(
    (path, index) =>
      path.length > 1 && (
        <Fragment key={index}>
          <Polyline
            path={path}
            color={mapColors.outline}
            width={8}
            zIndex={Z_INDEXES.lineCasing}
          />
          <Polyline
            accessibilityLabel="Track"
            path={path}
            color={mapColors.location}
            width={4}
            zIndex={Z_INDEXES.line}
          />
        </Fragment>
      ),
  );
});
