import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/**
 * While `isEnabled` is true and the screen is focused, Android's Back calls `onBack` instead of leaving the
 * screen. Of several handlers, only the one that was enabled last is called.
 */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const navigation = useNavigation();

  const handleBackPress = useEffectEvent(() => {
    if (!navigation.isFocused()) {
      return false;
    }
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
