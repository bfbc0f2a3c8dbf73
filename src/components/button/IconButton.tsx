import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/text/Icon';

import { useStyles } from './Button.styles';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends TappableProps {
  icon: IconName;
  outlined?: boolean;
}

export function IconButton({ icon, outlined, ...rest }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable style={[styles.icon, outlined && styles.plain, rest.disabled && styles.dimmed]} {...rest}>
      <Icon name={icon} />
    </Tappable>
  );
}
