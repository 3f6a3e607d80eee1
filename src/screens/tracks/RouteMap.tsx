import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {MapCanvas} from '../../components/map/MapCanvas';
import {TrackLine} from '../../components/map/TrackLine';
import {getPathBounds} from '../../utils/map/bounds';
import type {Route} from '../../utils/tracking/route';

export function RouteMap({route}: {route: Route}) {
  const segments = useMemo(() => route.map(({vertices}) => vertices), [route]);
  const target = useMemo(
    () => ({bounds: getPathBounds(segments.flat())}),
    [segments],
  );
  if (segments.length === 0) {
    return (
      <EmptyState
        icon="route"
        title="No route yet"
        message="The phone that recorded this track hasn't sent its route."
      />
    );
  }
  return (
    <MapCanvas target={target} style={StyleSheet.absoluteFill}>
      <TrackLine segments={segments} />
    </MapCanvas>
  );
}
