import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Intercepts Android's Back while the component is mounted. The last one mounted receives it. */
export function useBackHandler(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
