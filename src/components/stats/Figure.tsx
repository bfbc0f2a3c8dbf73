import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/text/Icon';
import { SpokenView } from '@/components/text/SpokenView';
import { Text } from '@/components/text/Text';
import type { Palette } from '@/theme/palette';

import { useStyles } from './stats.styles';

interface FigureProps {
  value: string | number;
  label: string;
  icon?: { name: IconName; colour: keyof Palette };
  /** It lies on a card, so it takes the page's colour. */
  sunken?: boolean;
  testID?: string;
}

/** A big number over its label. Two or three share a `Row`. */
export function Figure({ value, label, icon, sunken, testID }: FigureProps): ReactNode {
  const styles = useStyles();
  return (
    <SpokenView style={[styles.figure, sunken && styles.sunken]}>
      {icon && <Icon {...icon} />}
      <Text variant="display" centred testID={testID}>
        {value}
      </Text>
      <Text variant="caption" centred>
        {label}
      </Text>
    </SpokenView>
  );
}
