import {useMemo} from 'react';
import {AreaOverlay} from '../../../components/map/AreaOverlay';
import {DraftOutline} from '../../../components/map/DraftOutline';
import {SpotOverlay} from '../../../components/map/SpotOverlay';
import {useMapState} from '../../../hooks/useMap';
import {useAdjustedOutline, useSketchState} from '../../../hooks/useSketch';
import {areBoundsIntersecting} from '../../../utils/map/bounds';
import {listOutlinePolygons, type Outline} from '../../../utils/sketch/outline';
import {listEdges} from '../../../utils/sketch/vertices';

/** With more vertices in view, handles would hide the outline; zooming in shows them. */
const MAX_HANDLE_COUNT = 150;

function VertexHandles({outline}: {outline: Outline}) {
  const bounds = useMapState(state => state.viewport?.bounds);
  const edges = useMemo(
    () =>
      listEdges(outline).filter(
        ({start: {lat, lng}}) =>
          bounds && areBoundsIntersecting(bounds, [lng, lat, lng, lat]),
      ),
    [outline, bounds],
  );
  return (
    edges.length <= MAX_HANDLE_COUNT &&
    edges.map(({ringIndex, vertexIndex, start}) => (
      <SpotOverlay
        key={`${ringIndex}:${vertexIndex}`}
        {...start}
        name={`Corner ${vertexIndex + 1}`}
        shape="circle"
        color="selection"
      />
    ))
  );
}

function AdjustedOutline({outline}: {outline: Outline}) {
  const adjustedOutline = useAdjustedOutline(outline, state => state.center);
  const polygons = useMemo(
    () => listOutlinePolygons(adjustedOutline),
    [adjustedOutline],
  );
  return polygons.map((rings, index) => (
    <AreaOverlay
      key={index}
      name="New outline"
      rings={rings}
      color="selection"
    />
  ));
}

/** The outline in progress, its handles, and where it crosses itself. */
export function SketchOverlays() {
  const sketch = useSketchState(state => state.sketch);
  const crossing = useSketchState(state => state.crossing);
  const cursor = useMapState(state =>
    sketch?.tool === 'draw' ? state.center : null,
  );
  if (!sketch) {
    return null;
  }
  const {tool, outline} = sketch;
  return (
    <>
      {tool === 'adjust' ? (
        <AdjustedOutline outline={outline} />
      ) : (
        <DraftOutline vertices={outline[0]?.vertices ?? []} cursor={cursor} />
      )}
      <VertexHandles outline={outline} />
      {crossing && (
        <SpotOverlay
          {...crossing}
          name="Crossing"
          shape="pin"
          color="selection"
        />
      )}
    </>
  );
}
