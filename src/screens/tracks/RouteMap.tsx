import {useMemo, useState} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {MapCanvas} from '../../components/map/MapCanvas';
import {SpotOverlay} from '../../components/map/SpotOverlay';
import {TrackLine} from '../../components/map/TrackLine';
import {useBaseMapType} from '../../hooks/useTileLayers';
import type {Viewport} from '../../types/geometry';
import {getPathBounds} from '../../utils/map/bounds';
import type {Route} from '../../utils/tracking/route';
import {PointOverlays} from '../map/PointOverlays';
import {useScene} from '../map/useScene';

/** Leaves room for the finish pin, which stands above its position. */
const INSETS = {top: 24, bottom: 0};

/** A route over the areas and spots that it passes. */
export function RouteMap({route}: {route: Route}) {
  const baseMapType = useBaseMapType();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const sceneContext = useScene(viewport);
  const segments = useMemo(() => route.map(({vertices}) => vertices), [route]);
  const target = useMemo(
    () => ({bounds: getPathBounds(segments.flat())}),
    [segments],
  );
  const start = segments[0]?.[0];
  const finish = segments.at(-1)?.at(-1);
  if (!start || !finish) {
    return (
      <EmptyState
        icon="route"
        title="No route yet"
        message="The phone that recorded this track hasn't sent its route."
      />
    );
  }
  return (
    <MapCanvas
      target={target}
      insets={INSETS}
      baseMapType={baseMapType}
      onViewportChange={setViewport}>
      {sceneContext && <PointOverlays context={sceneContext} />}
      <TrackLine segments={segments} />
      <SpotOverlay {...start} name="Start" shape="circle" color="blue" />
      <SpotOverlay {...finish} name="Finish" shape="pin" color="rust" />
    </MapCanvas>
  );
}
