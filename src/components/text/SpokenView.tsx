import { useAtomValue } from 'jotai';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { languageAtom } from '@/state/settings';

/** A view that a screen reader speaks as one thing, in the app's language. */
export function SpokenView(props: ComponentProps<typeof View>): ReactNode {
  return <View accessible accessibilityLanguage={useAtomValue(languageAtom)} {...props} />;
}
