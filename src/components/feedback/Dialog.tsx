import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { Text } from '@/components/text/Text';
import { useTheme } from '@/theme/theme';

import { useStyles } from './feedback.styles';

interface DialogProps {
  title: string;
  message: string;
  /** Back or Escape. */
  onDismiss: () => void;
  /** Its buttons. */
  children: ReactNode;
  testID?: string;
}

/** Open for as long as it is rendered. It holds the focus. */
export function Dialog({ title, message, onDismiss, children, testID }: DialogProps): ReactNode {
  const styles = useStyles();
  const { largeText } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <View style={styles.dialog} testID={testID} onAccessibilityEscape={onDismiss}>
          <Text variant={largeText ? 'row' : 'title'} role="heading" centred>
            {title}
          </Text>
          <Text variant="lead" centred>
            {message}
          </Text>
          {children}
        </View>
      </ScrollView>
    </Modal>
  );
}
