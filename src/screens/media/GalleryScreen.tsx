import {StatusBar} from 'expo-status-bar';
import {useRef, useState} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Gallery, type GalleryRefType} from 'react-native-zoom-toolkit';
import {AppText} from '../../components/AppText';
import {useMediaSharing} from '../../hooks/useMedia';
import {BAR_MAX_FONT_SCALE, overlayColors, spacing} from '../../styles/theme';
import type {AppScreenProps} from '../../types/navigation';
import {GalleryButton} from './GalleryButton';
import {GalleryPage} from './GalleryPage';
import {GalleryVideo} from './GalleryVideo';

const BAR_HEIGHT = 60;

function BarText({children}: {children: string}) {
  return (
    <AppText
      aria-live="polite"
      variant="bodyStrong"
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      style={styles.barText}>
      {children}
    </AppText>
  );
}

function ShareButton({mediaId}: {mediaId: string}) {
  const {fraction, shareMedia, cancelDownload} = useMediaSharing();
  return fraction === null ? (
    <GalleryButton
      icon="ios-share"
      accessibilityLabel="Share"
      onPress={() => shareMedia(mediaId)}
    />
  ) : (
    <View style={styles.download}>
      <BarText>{`${Math.round(fraction * 100)}%`}</BarText>
      <GalleryButton
        icon="stop-circle"
        accessibilityLabel="Cancel download"
        onPress={cancelDownload}
      />
    </View>
  );
}

export function GalleryScreen({navigation, route}: AppScreenProps<'Gallery'>) {
  const {items, initialIndex, previewSize} = route.params;
  const {top, bottom} = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const item = items[index]!;
  const frame = {width, height: height - top - bottom - 2 * BAR_HEIGHT};

  return (
    <View style={[styles.screen, {paddingTop: top, paddingBottom: bottom}]}>
      <StatusBar style="light" />
      <View style={styles.bar}>
        <GalleryButton
          icon="close"
          accessibilityLabel="Close gallery"
          onPress={navigation.goBack}
        />
        {!item.path && <ShareButton key={item.id} mediaId={item.id} />}
      </View>
      <View style={styles.pages}>
        <Gallery
          ref={galleryRef}
          data={items}
          initialIndex={initialIndex}
          windowSize={3}
          gap={spacing.lg}
          tapOnEdgeToItem={false}
          zoomEnabled={item.kind === 'image'}
          keyExtractor={({id}) => id}
          onIndexChange={setIndex}
          renderItem={pageItem => (
            <GalleryPage
              item={pageItem}
              previewSize={previewSize}
              isActive={pageItem === item}
              frame={frame}
            />
          )}
        />
        {item.kind === 'video' && <GalleryVideo key={item.id} item={item} />}
      </View>
      <View style={styles.bar}>
        {items.length > 1 && (
          <>
            <GalleryButton
              icon="chevron-left"
              accessibilityLabel="Previous"
              isDisabled={index === 0}
              onPress={() => galleryRef.current?.setIndex(index - 1)}
            />
            <BarText>{`${index + 1} of ${items.length}`}</BarText>
            <GalleryButton
              icon="chevron-right"
              accessibilityLabel="Next"
              isDisabled={index === items.length - 1}
              onPress={() => galleryRef.current?.setIndex(index + 1)}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: overlayColors.background},
  pages: {flex: 1, overflow: 'hidden'},
  bar: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  barText: {color: overlayColors.foreground},
  download: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
