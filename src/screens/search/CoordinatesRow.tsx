import {ListRow} from '../../components/ListRow';
import type {LatLng} from '../../types/geometry';
import {formatCoordinates} from '../../utils/search/parseCoordinates';
import {PlaceIcon} from './PlaceIcon';

interface CoordinatesRowProps {
  position: LatLng;
  onPress(): void;
}

export function CoordinatesRow({position, onPress}: CoordinatesRowProps) {
  return (
    <ListRow
      title={`Go to ${formatCoordinates(position)}`}
      subtitle="Latitude, longitude"
      leading={<PlaceIcon name="gps-fixed" />}
      onPress={onPress}
    />
  );
}
