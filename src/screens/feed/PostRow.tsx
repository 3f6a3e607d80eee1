import {ListRow} from '../../components/ListRow';
import {MediaImage} from '../../components/media/MediaImage';
import {VideoBadge} from '../../components/media/VideoBadge';
import {useFormatters} from '../../hooks/useFormatters';
import type {Post} from '../../types/post';
import {describeMedia, resolveAuthor} from '../../utils/postRules';
import {RowThumbnail} from './RowThumbnail';

export function PostRow({post, onPress}: {post: Post; onPress(): void}) {
  const {formatTimeAgo, formatCount} = useFormatters();
  const [cover] = post.media;
  const details = [
    resolveAuthor(post.author).displayName,
    formatTimeAgo(post.createdAt),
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
