import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Mascot } from '@/components/mascot/Mascot';
import type { Mood } from '@/components/mascot/mascotPaths';
import { FocusedHeading } from '@/components/text/FocusedHeading';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/theme/theme';

import { useStyles } from './feedback.styles';

/** The mascot with a headline and a line under it: for finishes, welcomes, empty states and faults. */
export function Headline({
  title,
  message,
  mood,
}: {
  title: string;
  message?: string;
  mood: Mood;
}): ReactNode {
  const styles = useStyles();
  const { headline } = useTheme();
  return (
    <View style={styles.headline}>
      <Mascot mood={mood} />
      <FocusedHeading label={title} style={styles.stretch}>
        <Text variant={headline} centred>
          {title}
        </Text>
      </FocusedHeading>
      {message !== undefined && (
        <Text variant="lead" centred>
          {message}
        </Text>
      )}
    </View>
  );
}
