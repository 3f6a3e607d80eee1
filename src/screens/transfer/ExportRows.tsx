import {ActivityIndicator} from 'react-native';
import {RowGroup} from '../../components/Card';
import {Icon, type IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {useExport} from '../../hooks/useExport';
import {useFormatters} from '../../hooks/useFormatters';
import {useOwnPointTotals} from '../../hooks/useOwnPointTotals';
import {useIsOnline} from '../../hooks/useRuntime';
import {useTheme} from '../../styles/themeContext';
import type {ExportKind} from '../../types/import';

const EXPORTS: {
  kind: ExportKind;
  icon: IconName;
  title: string;
  subtitle: string;
}[] = [
  {
    kind: 'geojson',
    icon: 'layers',
    title: 'GeoJSON',
    subtitle: 'For GIS programs, or to import again',
  },
  {
    kind: 'kml',
    icon: 'public',
    title: 'KML',
    subtitle: 'For Google Earth and My Maps',
  },
  {
    kind: 'csv',
    icon: 'table-chart',
    title: 'Spreadsheet (CSV)',
    subtitle: 'Names, sizes, positions and items',
  },
  {
    kind: 'history',
    icon: 'history',
    title: 'History (CSV)',
    subtitle: 'Who changed what, and when',
  },
];

export function ExportRows() {
  const {colors} = useTheme();
  const {formatCount} = useFormatters();
  const pointCount = useOwnPointTotals()?.pointCount ?? 0;
  const isOnline = useIsOnline();
  const {mutate, isPending, variables: pendingKind} = useExport();
  return (
    <RowGroup
      title="Export"
      footer={
        pointCount === 0
          ? 'You have no points of your own to export yet.'
          : `Covers your own ${formatCount(pointCount, 'point')}, without photos and files. Share a track as GPX from its own page.`
      }>
      {EXPORTS.map(({kind, ...row}) => (
        <ListRow
          key={kind}
          {...row}
          hasChevron={false}
          disabled={isPending || !isOnline || pointCount === 0}
          trailing={
            isPending && kind === pendingKind ? (
              <ActivityIndicator
                accessibilityLabel="Preparing"
                color={colors.primary}
              />
            ) : (
              <Icon name="ios-share" size={20} color="textSecondary" />
            )
          }
          onPress={() => mutate(kind)}
        />
      ))}
    </RowGroup>
  );
}
