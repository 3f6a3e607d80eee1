import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/** Makes the Android back button call `onBack` instead of navigating, while `isEnabled`. */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
