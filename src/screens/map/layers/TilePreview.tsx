import {useState} from 'react';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon, type IconName} from '../../../components/Icon';
import {useDelayedValue} from '../../../hooks/useDelayedValue';
import {useMapState} from '../../../hooks/useMap';
import {useIsOnline} from '../../../hooks/useRuntime';
import {radius, spacing, type ColorToken} from '../../../styles/theme';
import {createThemedStyles, useTheme} from '../../../styles/themeContext';
import {
  isPreviewable,
  toTileSource,
  type LayerFormValues,
} from '../../../utils/tiles/layerForm';
import {getCenterTile} from '../../../utils/tiles/tileGrid';
import {buildTileUrl} from '../../../utils/tiles/tileTemplate';

const TYPING_DELAY_MS = 500;

interface PreviewStatus {
  title: string;
  detail: string;
  icon?: IconName;
  color?: ColorToken;
}

const STATUSES = {
  empty: {
    title: 'Preview',
    detail: 'A tile appears here once the address is complete.',
    icon: 'layers',
  },
  offline: {
    title: 'No preview while offline',
    detail: 'You can still save the layer.',
    icon: 'cloud-off',
  },
  loading: {title: 'Preview', detail: 'Loading a tile…'},
  loaded: {
    title: 'The address works',
    detail: 'This tile is from the middle of your map.',
    color: 'accentText',
  },
  failed: {
    title: 'No tile came back',
    detail:
      'Check the address and the zoom range. The layer may also not cover the middle of your map.',
    icon: 'broken-image',
    color: 'errorText',
  },
  insecure: {
    title: 'No tile came back',
    detail: 'Phones block addresses that start with http://. Try https://.',
    icon: 'broken-image',
    color: 'errorText',
  },
} satisfies Record<string, PreviewStatus>;

function PreviewCard({url}: {url: string | null}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const [result, setResult] = useState<keyof typeof STATUSES>('loading');
  const status = url === null ? 'empty' : isOnline ? result : 'offline';
  const {title, detail, icon, color}: PreviewStatus = STATUSES[status];
  return (
    <Card style={styles.card}>
      <View style={styles.tile}>
        {url !== null && isOnline && (
          <Image
            accessibilityLabel="Preview tile"
            source={{uri: url}}
            onLoad={() => setResult('loaded')}
            onError={() =>
              setResult(url.startsWith('http:') ? 'insecure' : 'failed')
            }
            style={StyleSheet.absoluteFill}
          />
        )}
        {status === 'loading' && <ActivityIndicator color={colors.primary} />}
        {icon && <Icon name={icon} size={32} color="textSecondary" />}
      </View>
      <View aria-live="polite" style={styles.texts}>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {detail}
        </AppText>
      </View>
    </Card>
  );
}

/** Confirms an address with the tile under the map's centre. */
export function TilePreview({values}: {values: LayerFormValues}) {
  const viewport = useMapState(state => state.viewport);
  const source = toTileSource(values);
  const url = useDelayedValue(
    viewport && isPreviewable(values)
      ? buildTileUrl(source.urlTemplate, getCenterTile(viewport, source))
      : null,
    TYPING_DELAY_MS,
  );
  return <PreviewCard key={url} url={url} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    padding: spacing.md,
  },
  tile: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.badge,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  texts: {flexGrow: 1, flexBasis: 170, gap: 2},
}));
