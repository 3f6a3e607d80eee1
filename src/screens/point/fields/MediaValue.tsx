import {StyleSheet, View} from 'react-native';
import {MediaTiles} from '../../../components/media/MediaTiles';
import {SavedFileRow} from '../../../components/media/SavedFileRow';
import {spacing} from '../../../styles/theme';
import type {MediaKind} from '../../../types/media';

interface MediaValueProps {
  kind: MediaKind;
  mediaIds: string[];
}

export function MediaValue({kind, mediaIds}: MediaValueProps) {
  return (
    <View style={styles.value}>
      {kind === 'file' ? (
        mediaIds.map(id => <SavedFileRow key={id} mediaId={id} />)
      ) : (
        <MediaTiles items={mediaIds} savedKind={kind} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  value: {gap: spacing.sm, marginTop: spacing.xs},
});
