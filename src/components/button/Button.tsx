import { type ReactNode, useEffect, useState } from 'react';

import { Icon, type IconName } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/theme/theme';

import { useStyles } from './Button.styles';
import { Tappable, type TappableProps } from './Tappable';

interface ButtonProps extends TappableProps {
  tone?: keyof typeof INK;
  icon?: IconName;
  /** It destroys data, so it is off for its first second. */
  destructive?: boolean;
}

const INK = { mint: 'onAccent', yellow: 'onAccent', coral: 'onCoral', plain: 'heading' } as const;
const SECOND_THOUGHT_MS = 1000;

export function Button({
  tone = 'mint',
  icon,
  destructive,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { largeText } = useTheme();
  const [waiting, setWaiting] = useState(destructive);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setWaiting(false), SECOND_THOUGHT_MS);
    return () => clearTimeout(timer);
  }, [waiting]);
  const off = waiting || disabled;
  return (
    <Tappable style={[styles.button, styles[tone], off && styles.dimmed, style]} disabled={off} {...rest}>
      {icon && !largeText && <Icon name={icon} colour={INK[tone]} />}
      <Text variant="button" colour={INK[tone]} centred>
        {rest.label}
      </Text>
    </Tappable>
  );
}
