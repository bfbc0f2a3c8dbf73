import { type RefObject, useEffect, useRef } from 'react';
import { BackHandler, type HostInstance } from 'react-native';

/** Closes a layer on Android's back button. React Native's `Modal` would cover the toasts. */
export function useModalLayer(close: () => void): RefObject<HostInstance | null> {
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, [close]);
  return useRef(null);
}
