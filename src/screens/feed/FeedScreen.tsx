import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {OfflineBanner} from '../../components/OfflineBanner';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {Wordmark} from '../../components/Wordmark';
import {useFeed} from '../../hooks/usePosts';
import {useIsOnline} from '../../hooks/useRuntime';
import {spacing} from '../../styles/theme';
import {DraftsBanner} from '../drafts/DraftsBanner';
import {FeedList} from './FeedList';
import {PostSkeleton} from './PostSkeleton';

export function FeedScreen() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const feed = useFeed();
  const {query} = feed;
  const openComposer = () => navigation.navigate('NewPost');

  const header = (
    <TabHeader
      title={<Wordmark fontSize={30} />}
      action={
        <Button
          label="New post"
          icon="add"
          shape="pill"
          onPress={openComposer}
        />
      }
    />
  );
  const skeleton = (
    <View style={styles.inset}>
      <PostSkeleton cardCount={2} />
    </View>
  );
  const emptyState = (
    <EmptyState
      icon="photo-library"
      title="No posts"
      message="Photos and videos from your land and your team appear here."
      action={{
        label: 'Post a photo',
        icon: 'add-a-photo',
        onPress: openComposer,
      }}
    />
  );
  return (
    <Screen header={header}>
      <View style={styles.inset}>
        {query.data && <OfflineBanner detail="showing saved posts" />}
        {isOnline && query.isRefetchError && !query.isFetching && (
          <ErrorBanner error={query.error} onRetry={feed.refreshFeed} />
        )}
        <DraftsBanner />
      </View>
      <FeedList
        feed={feed}
        placeholder={
          <QueryContent query={query} skeleton={skeleton}>
            {() => emptyState}
          </QueryContent>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
