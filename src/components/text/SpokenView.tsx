import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';

/** A view that a screen reader speaks as one thing, in the app's language. */
export function SpokenView(props: ComponentProps<typeof View>): ReactNode {
  return <View accessible accessibilityLanguage={useTranslation().language} {...props} />;
}
