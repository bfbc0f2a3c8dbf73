import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';

import { useStyles } from './settings.styles';

interface GroupProps {
  title?: string;
  /** Names the group as a set of `ChoiceRow`s. */
  choiceLabel?: string;
  children: ReactNode;
}

/** An outlined group of rows with hairlines between them. */
export function Group({ title, choiceLabel, children }: GroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text variant="group" role="heading" style={styles.groupTitle}>
          {title}
        </Text>
      )}
      <View style={styles.group} role={choiceLabel ? 'radiogroup' : undefined} aria-label={choiceLabel}>
        {Children.map(
          children,
          (row, index) => row && <View style={index > 0 && styles.divided}>{row}</View>,
        )}
      </View>
    </View>
  );
}
