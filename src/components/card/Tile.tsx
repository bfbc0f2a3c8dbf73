import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/button/Tappable';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/theme/theme';

import { useStyles } from './Card.styles';

interface TileProps {
  title: string;
  caption: string;
  picture: ReactNode;
  onPress: () => void;
  testID?: string;
}

/** A tilted picture over a title and a caption. Two of them share a `Row`. */
export function Tile({ title, caption, picture, onPress, testID }: TileProps): ReactNode {
  const styles = useStyles();
  const { largeText } = useTheme();
  return (
    <Tappable
      label={`${title}, ${caption}`}
      style={[styles.card, styles.tile]}
      testID={testID}
      onPress={onPress}
    >
      <View aria-hidden style={styles.picture}>
        {picture}
      </View>
      <Text variant={largeText ? 'row' : 'title'} centred>
        {title}
      </Text>
      <Text variant="caption" centred>
        {caption}
      </Text>
    </Tappable>
  );
}
