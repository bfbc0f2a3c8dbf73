import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/theme/theme';

import { useStyles } from './Button.styles';
import { Tappable, type TappableProps } from './Tappable';

interface ButtonProps extends TappableProps {
  tone?: keyof typeof INK;
  icon?: IconName;
}

const INK = { mint: 'onAccent', yellow: 'onAccent', coral: 'onCoral', plain: 'heading' } as const;

export function Button({ tone = 'mint', icon, style, ...rest }: ButtonProps): ReactNode {
  const styles = useStyles();
  const { largeText } = useTheme();
  return (
    <Tappable style={[styles.button, styles[tone], style]} {...rest}>
      {icon && !largeText && <Icon name={icon} colour={INK[tone]} />}
      <Text variant="button" colour={INK[tone]} centred>
        {rest.label}
      </Text>
    </Tappable>
  );
}
