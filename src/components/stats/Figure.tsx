import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';

import { useStyles } from './stats.styles';

interface FigureProps {
  value: string | number;
  label: string;
  /** It lies on a card, so it takes the page's colour. */
  sunken?: boolean;
  testID?: string;
}

/** A big number over its label. Two or three share a `Row`. */
export function Figure({ value, label, sunken, testID }: FigureProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={[styles.figure, sunken && styles.sunken]}>
      <Text variant="display" centred testID={testID}>
        {value}
      </Text>
      <Text variant="caption" centred>
        {label}
      </Text>
    </View>
  );
}
