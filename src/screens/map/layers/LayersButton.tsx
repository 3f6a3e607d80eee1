import {useMapActions} from '../../../hooks/useMap';
import {MapToolbarButton} from '../MapToolbar';

export function LayersButton() {
  const {openSheet} = useMapActions();
  return (
    <MapToolbarButton
      label="Layers"
      icon="layers"
      onPress={() => openSheet({type: 'layers'})}
    />
  );
}
