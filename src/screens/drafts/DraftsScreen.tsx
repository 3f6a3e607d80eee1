import {RowGroup} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {OfflineBanner} from '../../components/OfflineBanner';
import {ScrollScreen} from '../../components/Screen';
import {DetailHeader} from '../../components/ScreenHeader';
import {useDrafts} from '../../hooks/useDrafts';
import type {AppScreenProps} from '../../types/navigation';
import {DraftRow} from './DraftRow';

export function DraftsScreen({navigation}: AppScreenProps<'Drafts'>) {
  const drafts = useDrafts();
  return (
    <ScrollScreen header={<DetailHeader title="Drafts" />}>
      {drafts.length > 0 ? (
        <>
          <OfflineBanner detail="send your drafts when you have signal" />
          <RowGroup footer="Drafts stay on this phone until you open and send them.">
            {drafts.map(draft => (
              <DraftRow key={draft.id} draft={draft} />
            ))}
          </RowGroup>
        </>
      ) : (
        <EmptyState
          icon="done-all"
          title="No drafts"
          message="Nothing is waiting to be sent."
          action={{label: 'Done', onPress: navigation.goBack}}
        />
      )}
    </ScrollScreen>
  );
}
