import {useHiddenOwnerIds, useMapActions} from '../../../hooks/useMap';
import {useOwners} from '../../../hooks/usePoints';
import {MapToolbarButton} from '../MapToolbar';

export function OwnersButton() {
  const {openSheet} = useMapActions();
  const hiddenOwnerIds = useHiddenOwnerIds();
  const hiddenCount = useOwners().filter(owner =>
    hiddenOwnerIds.includes(owner.id),
  ).length;
  return (
    <MapToolbarButton
      label="Owners"
      accessibilityLabel={
        hiddenCount > 0 ? `Owners, ${hiddenCount} hidden` : undefined
      }
      icon="people"
      isActive={hiddenCount > 0}
      onPress={() => openSheet({type: 'owners'})}
    />
  );
}
