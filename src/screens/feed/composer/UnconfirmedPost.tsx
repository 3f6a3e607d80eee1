import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {MediaTiles} from '../../../components/media/MediaTiles';
import type {PostDraft} from '../../../types/draft';

/** A post whose response never came. It is read-only, because a retry must repeat it exactly. */
export function UnconfirmedPost({draft}: {draft: PostDraft}) {
  return (
    <>
      <Card>
        <MediaTiles items={draft.attachments} savedKind="image" />
        {draft.caption !== '' && <AppText selectable>{draft.caption}</AppText>}
      </Card>
      <AppText color="textSecondary">
        This post may have arrived already, so it can't be changed now. Tap Post
        to finish. It won't be posted twice.
      </AppText>
    </>
  );
}
