import {useMemo} from 'react';
import {StatRow} from '../../../components/StatRow';
import {useFormatters} from '../../../hooks/useFormatters';
import {measureOutline, type Outline} from '../../../utils/sketch/outline';

export function OutlineStats({outline}: {outline: Outline}) {
  const {formatArea, formatDistance} = useFormatters();
  const {areaM2, perimeterM} = useMemo(
    () => measureOutline(outline),
    [outline],
  );
  return (
    <StatRow
      variant="live"
      stats={[
        {label: 'Size', value: formatArea(areaM2)},
        {label: 'Perimeter', value: formatDistance(perimeterM)},
      ]}
    />
  );
}
