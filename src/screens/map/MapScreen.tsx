import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';

export function MapScreen() {
  return (
    <Screen>
      <OfflineBanner detail="showing your saved map" />
    </Screen>
  );
}
