import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {ScrollView, StyleSheet, View, type TextInput} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {spacing} from '../../../styles/theme';
import type {Post} from '../../../types/post';
import {PostHeader} from '../PostHeader';
import {PostMosaic} from '../PostMosaic';
import {PostReactions} from '../PostReactions';
import {CommentInput} from './CommentInput';
import {CommentList} from './CommentList';

/** A post and its comments, above the comment input. */
export function PostThread({post}: {post: Post}) {
  const navigation = useNavigation();
  const {bottom} = useSafeAreaInsets();
  const scrollView = useRef<ScrollView>(null);
  const input = useRef<TextInput>(null);
  const isScrollPending = useRef(false);

  function scrollToSentComment(): void {
    if (isScrollPending.current) {
      isScrollPending.current = false;
      scrollView.current?.scrollToEnd();
    }
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.container}>
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={scrollToSentComment}>
        <View style={styles.content}>
          <OfflineBanner detail="showing the saved post" />
          <Card>
            <PostHeader post={post} onDeleted={navigation.goBack} />
            <PostMosaic media={post.media} />
            {post.caption !== '' && (
              <AppText selectable>{post.caption}</AppText>
            )}
            <PostReactions
              post={post}
              onPressComments={() => input.current?.focus()}
            />
          </Card>
          <CommentList post={post} />
        </View>
      </ScrollView>
      <CommentInput
        ref={input}
        postId={post.id}
        onSend={() => (isScrollPending.current = true)}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  content: {gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs},
});
