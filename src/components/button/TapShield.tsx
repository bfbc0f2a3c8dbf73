import { atom, useAtomValue } from 'jotai';
import { type ReactNode, useEffect, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { store } from '@/state/store';
import { size } from '@/theme/tokens';

import { useStyles } from './Button.styles';

/** Android's longest gap between the halves of a double tap. */
const DOUBLE_TAP_MS = 300;

interface Square {
  left: number;
  top: number;
  width: number;
  height: number;
}
type PressHandler = (event: GestureResponderEvent) => unknown;

const shieldAtom = atom<Square | null>(null);

function covers({ left, top, width, height }: Square, x: number, y: number): boolean {
  return x >= left && x <= left + width && y >= top && y <= top + height;
}

/** Wraps a press handler so that the spot just tapped takes no second tap, whatever appears there. */
export function shielded(onPress: PressHandler): PressHandler {
  return (event) => {
    const { pageX: x, pageY: y } = event.nativeEvent;
    // A key press, or a screen reader's click, has no place.
    if (x || y) {
      const shield = store.get(shieldAtom);
      // A busy phone can take the second half before it has drawn the shield.
      if (shield && covers(shield, x, y)) return;
      const reach = size.touch;
      store.set(shieldAtom, { left: x - reach, top: y - reach, width: 2 * reach, height: 2 * reach });
    }
    return onPress(event);
  };
}

/**
 * An unseen patch over the last tap, which takes the second half of a double tap.
 * It goes last in each window: the app's, and a dialog's.
 */
export function TapShield(): ReactNode {
  const styles = useStyles();
  const raised = useAtomValue(shieldAtom);
  // It stays under a finger that is still down, or a browser would click what lies beneath.
  const [held, setHeld] = useState<Square | null>(null);
  useEffect(() => {
    if (!raised) return;
    const timer = setTimeout(() => store.set(shieldAtom, null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [raised]);

  const square = raised ?? held;
  if (!square) return null;
  return (
    <View style={styles.shieldLayer}>
      <View
        collapsable={false}
        style={square}
        testID="tap-shield"
        onStartShouldSetResponder={() => true}
        onResponderGrant={() => setHeld(square)}
        onResponderTerminate={() => setHeld(null)}
        onResponderRelease={(event) => {
          event.preventDefault();
          setHeld(null);
        }}
      />
    </View>
  );
}
