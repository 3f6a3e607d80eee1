import {ListRow} from '../../components/ListRow';
import {MediaImage} from '../../components/media/MediaImage';
import {VideoBadge} from '../../components/media/VideoBadge';
import {useFormatters} from '../../hooks/useFormatters';
import {useTimeAgo} from '../../hooks/useTimeAgo';
import type {Post} from '../../types/post';
import {resolveAuthor} from '../../utils/authors';
import {describeMedia} from '../../utils/postRules';
import {RowThumbnail} from './RowThumbnail';

export function PostRow({post, onPress}: {post: Post; onPress(): void}) {
  const {formatCount} = useFormatters();
  const timeAgo = useTimeAgo(post.createdAt);
  const [cover] = post.media;
  const details = [
    resolveAuthor(post.author).displayName,
    timeAgo,
    post.commentCount > 0 && formatCount(post.commentCount, 'comment'),
  ];
  return (
    <ListRow
      title={post.caption || describeMedia(post.media)}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={
        <RowThumbnail>
          {cover && <MediaImage mediaId={cover.id} size="small" />}
          {cover?.kind === 'video' && <VideoBadge />}
        </RowThumbnail>
      }
      onPress={onPress}
    />
  );
}
