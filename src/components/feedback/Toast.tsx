import { useAtom } from 'jotai';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Mascot } from '@/components/mascot/Mascot';
import { Text } from '@/components/text/Text';
import { toastAtom } from '@/state/overlays';
import { size, space } from '@/theme/tokens';

import { useStyles } from './Toast.styles';

const SHORTEST_MS = 3000;
const READING_MS_PER_CHARACTER = 70;

/** The mascot's speech bubble. */
export function Toast(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useAtom(toastAtom);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const shownMs = Math.max(SHORTEST_MS, toast.message.length * READING_MS_PER_CHARACTER);
    const timer = setTimeout(() => setToast(null), shownMs);
    return () => clearTimeout(timer);
  }, [toast, setToast]);
  return (
    <View role="status" style={[styles.toastLayer, { top: top + size.bar + space.sm }]}>
      {toast && (
        <View style={styles.bubble} testID="toast">
          <Mascot size={size.iconLarge} />
          <Text variant="row">{toast.message}</Text>
        </View>
      )}
    </View>
  );
}
