import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { themedStyles, useTheme } from '@/theme/theme';
import { line, radius, size, space } from '@/theme/tokens';

import type { TimeRowProps } from './TimeRow';

const useStyles = themedStyles(() => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    padding: space.md,
  },
}));

export function TimeRow({ title, time, onChange }: TimeRowProps): ReactNode {
  const styles = useStyles();
  const { colours, scheme, type } = useTheme();
  return (
    <View style={styles.row}>
      <Text variant="row">{title}</Text>
      <input
        type="time"
        required
        aria-label={title}
        defaultValue={time}
        // The value is empty while a time is half typed.
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{
          minHeight: size.touch,
          paddingInline: space.sm,
          fontFamily: type.row.fontFamily,
          fontSize: type.row.fontSize,
          colorScheme: scheme,
          color: colours.heading,
          background: colours.card,
          border: `${line.thin}px solid ${colours.outline}`,
          borderRadius: radius.button,
        }}
      />
    </View>
  );
}
