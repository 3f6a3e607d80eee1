import {useState, type ReactNode} from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useDevice} from '../../hooks/useRuntime';
import type {BaseMapType} from '../../services/device/types/map';
import {useTheme} from '../../styles/themeContext';
import type {
  CameraTarget,
  LatLng,
  MapInsets,
  Viewport,
} from '../../types/geometry';
import {getBoundsCenter} from '../../utils/map/bounds';
import {DarkBaseMapContext} from './mapPalette';
import {useMapCamera} from './useMapCamera';

const NO_INSETS: MapInsets = {top: 0, bottom: 0};

interface MapCanvasProps {
  /** The camera moves whenever this is a new object, so memoise it. */
  target: CameraTarget;
  insets?: MapInsets;
  baseMapType?: BaseMapType;
  /** True when a tile layer hides the base map, so that the dark theme does not darken it. */
  isBaseMapCovered?: boolean;
  /** When false, the map is a picture that ignores touches. */
  isInteractive?: boolean;
  /** Shown over the camera's centre, such as a crosshair. */
  centerContent?: ReactNode;
  onPress?(position: LatLng): void;
  /** Called on each frame of a movement. */
  onCenterChange?(center: LatLng): void;
  onViewportChange?(viewport: Viewport): void;
  /** Defaults to filling the parent. */
  style?: StyleProp<ViewStyle>;
  /** Overlays from this directory. */
  children?: ReactNode;
}

/** The device's map in the app's theme. Every map in the app is one of these. */
export function MapCanvas({
  target,
  insets = NO_INSETS,
  baseMapType = 'standard',
  isBaseMapCovered = false,
  isInteractive = true,
  centerContent,
  onPress,
  onCenterChange,
  onViewportChange,
  style = StyleSheet.absoluteFill,
  children,
}: MapCanvasProps) {
  const {MapView} = useDevice();
  const {isDark} = useTheme();
  const windowSize = useWindowDimensions();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const {width, height} = layout ?? windowSize;
  const isBackdropDark =
    baseMapType === 'satellite' || (isDark && !isBaseMapCovered);
  const cameraProps = useMapCamera({
    target,
    frame: {width, height, insets},
    isMeasured: layout !== null,
    onViewportChange,
  });
  return (
    <View
      style={[styles.canvas, !isInteractive && styles.inert, style]}
      onLayout={({nativeEvent}) => {
        // A covered screen can be laid out with no size.
        if (nativeEvent.layout.width > 0) {
          setLayout(nativeEvent.layout);
        }
      }}>
      <DarkBaseMapContext value={isBackdropDark}>
        <MapView
          {...cameraProps}
          insets={insets}
          baseMapType={baseMapType}
          isDark={isDark}
          isInteractive={isInteractive}
          onPress={position => onPress?.(position)}
          onCameraMove={bounds => onCenterChange?.(getBoundsCenter(bounds))}>
          {children}
        </MapView>
        {centerContent && (
          <View style={[styles.center, styles.inert, insets]}>
            {centerContent}
          </View>
        )}
      </DarkBaseMapContext>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {overflow: 'hidden'},
  inert: {pointerEvents: 'none'},
  center: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
