import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back action while the screen is focused. Return false to leave the screen. */
export function useHardwareBack(onBack: () => boolean): void {
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS === 'android' && isFocused) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
      return () => subscription.remove();
    }
  }, [isFocused]);
}
