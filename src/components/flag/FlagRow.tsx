import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { useCountryName } from '@/components/text/useCountryName';
import type { Iso2 } from '@/countries/types';
import { flagBox } from '@/theme/tokens';

import { Flag } from './Flag';
import { useStyles } from './Flag.styles';

interface FlagRowProps {
  iso2: Iso2;
  /** Goes under the name. */
  children?: ReactNode;
  trailing?: ReactNode;
}

/** A thumbnail and a name, for lists. */
export function FlagRow({ iso2, children, trailing }: FlagRowProps): ReactNode {
  const styles = useStyles();
  const nameOf = useCountryName();
  return (
    <View style={styles.row}>
      <Flag iso2={iso2} box={flagBox.thumbnail} />
      <View style={styles.rowText}>
        <Text variant="row">{nameOf(iso2)}</Text>
        {children}
      </View>
      {trailing}
    </View>
  );
}
