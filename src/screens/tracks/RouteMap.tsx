import {useMemo} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {MapCanvas} from '../../components/map/MapCanvas';
import {SpotOverlay} from '../../components/map/SpotOverlay';
import {TrackLine} from '../../components/map/TrackLine';
import {getPathBounds} from '../../utils/map/bounds';
import type {Route} from '../../utils/tracking/route';

/** Leaves room for the finish pin, which stands above its position. */
const INSETS = {top: 24, bottom: 0};

export function RouteMap({route}: {route: Route}) {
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
    <MapCanvas target={target} insets={INSETS}>
      <TrackLine segments={segments} />
      <SpotOverlay {...start} name="Start" shape="circle" color="green" />
      <SpotOverlay {...finish} name="Finish" shape="pin" color="rust" />
    </MapCanvas>
  );
}
