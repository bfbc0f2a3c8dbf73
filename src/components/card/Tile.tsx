import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/button/Tappable';
import { Text } from '@/components/text/Text';

import { useStyles } from './Card.styles';

interface TileProps {
  title: string;
  caption: string;
  picture: ReactNode;
  onPress?: () => void;
  testID?: string;
}

/** A tilted picture over a title and a caption. Two of them share a `Row`. */
export function Tile({ title, caption, picture, onPress, testID }: TileProps): ReactNode {
  const styles = useStyles();
  const shared = { style: [styles.card, styles.tile], testID };
  const content = (
    <>
      <View aria-hidden style={styles.picture}>
        {picture}
      </View>
      <Text variant="row" centred>
        {title}
      </Text>
      <Text variant="caption" centred>
        {caption}
      </Text>
    </>
  );
  return onPress ? (
    <Tappable label={`${title}, ${caption}`} onPress={onPress} {...shared}>
      {content}
    </Tappable>
  ) : (
    <View accessible {...shared}>
      {content}
    </View>
  );
}
