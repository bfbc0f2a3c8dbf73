import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { useTheme } from '@/theme/theme';

import { useStyles } from './stats.styles';

export function Pill({ label, tone }: { label: string; tone: 'mint' | 'coral' | 'yellow' }): ReactNode {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colours[tone] }]}>
      <Text variant="tab" colour={tone === 'coral' ? 'onCoral' : 'onAccent'} centred>
        {label}
      </Text>
    </View>
  );
}
