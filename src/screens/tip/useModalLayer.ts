import { addEventListener } from 'expo-linking';
import { type RefObject, useEffect, useRef } from 'react';
import { BackHandler, type HostInstance } from 'react-native';

/**
 * Closes a layer on Android's back button, and when a link opens a screen beneath it. React Native's `Modal`
 * would cover the toasts.
 */
export function useModalLayer(close: () => void): RefObject<HostInstance | null> {
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    const link = addEventListener('url', close);
    return () => {
      back.remove();
      link.remove();
    };
  }, [close]);
  return useRef(null);
}
