import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Intercepts Android's Back while `isEnabled`. The handler that was enabled last receives it. */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
