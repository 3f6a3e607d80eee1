import {Card} from '../../components/Card';
import {StatRow} from '../../components/StatRow';
import {useFormatters} from '../../hooks/useFormatters';
import type {ImportDetail} from '../../types/import';
import {SQUARE_METRES_PER_HECTARE} from '../../utils/formatting';

export function ImportTotals({detail}: {detail: ImportDetail}) {
  const {formatArea, formatNumber} = useFormatters();
  const totalAreaM2 = detail.totalAreaHa * SQUARE_METRES_PER_HECTARE;
  const areaStats = [
    {label: 'Areas', value: formatNumber(detail.areaCount)},
    {label: 'Total size', value: formatArea(totalAreaM2)},
  ];
  const spotStats = [{label: 'Spots', value: formatNumber(detail.spotCount)}];
  return (
    <Card>
      <StatRow
        stats={[
          ...(detail.areaCount > 0 ? areaStats : []),
          ...(detail.spotCount > 0 ? spotStats : []),
        ]}
      />
    </Card>
  );
}
