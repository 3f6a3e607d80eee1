import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {PressableSurface} from '../../components/PressableSurface';
import type {Post} from '../../types/post';
import {PostHeader} from './PostHeader';
import {PostMosaic} from './PostMosaic';
import {PostReactions} from './PostReactions';

const MAX_CAPTION_LINES = 4;

export const PostCard = memo(function PostCard({post}: {post: Post}) {
  const navigation = useNavigation();
  const openPost = () => navigation.navigate('PostDetail', {postId: post.id});
  return (
    <Card role="article">
      <PostHeader post={post} />
      <PostMosaic media={post.media} />
      {post.caption !== '' && (
        <PressableSurface role="link" hitSlop={11} onPress={openPost}>
          <AppText numberOfLines={MAX_CAPTION_LINES}>{post.caption}</AppText>
        </PressableSurface>
      )}
      <PostReactions post={post} onPressComments={openPost} />
    </Card>
  );
});
