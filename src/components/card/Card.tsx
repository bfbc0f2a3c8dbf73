import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { SpokenView } from '@/components/text/SpokenView';
import { Text } from '@/components/text/Text';

import { useStyles } from './Card.styles';

export function Card({
  title,
  style,
  children,
  ...rest
}: ComponentProps<typeof View> & { title?: string }): ReactNode {
  const styles = useStyles();
  const Box = rest.accessible ? SpokenView : View;
  return (
    <Box style={[styles.card, style]} {...rest}>
      {title !== undefined && (
        <Text variant="row" role="heading">
          {title}
        </Text>
      )}
      {children}
    </Box>
  );
}
