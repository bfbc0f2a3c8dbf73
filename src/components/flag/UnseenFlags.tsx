import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Iso2 } from '@/countries/types';

import { Flag, type FlagBox } from './Flag';
import { useStyles } from './Flag.styles';

interface UnseenFlagsProps {
  flags: Iso2[];
  box: FlagBox;
  asked?: boolean;
  testID?: string;
}

/** Draws flags out of sight, at the size they will have, so that they are decoded before they appear. */
export function UnseenFlags({ flags, testID, ...flag }: UnseenFlagsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.unseen} testID={testID}>
      {flags.map((iso2) => (
        <Flag key={iso2} iso2={iso2} {...flag} />
      ))}
    </View>
  );
}
