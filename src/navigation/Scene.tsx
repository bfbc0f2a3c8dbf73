import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

export const PRESENTATION: NativeStackNavigationOptions['presentation'] = 'card';

export function Scene({ children }: { children: ReactNode }): ReactNode {
  return children;
}
