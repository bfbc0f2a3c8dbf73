import { atom, useAtomValue, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/button/IconButton';
import { Mascot } from '@/components/mascot/Mascot';
import { Icon } from '@/components/text/Icon';
import { SpokenView } from '@/components/text/SpokenView';
import { Text } from '@/components/text/Text';
import { useTranslation } from '@/i18n/useTranslation';
import { streakAtom } from '@/state/courseViews';
import { tipSheetOpenAtom } from '@/state/overlays';
import { useTheme } from '@/theme/theme';
import { size } from '@/theme/tokens';

import { Bar } from './Bar';
import { useStyles } from './layout.styles';

/** A tab with a text field needs it to keep clear of the keyboard. */
export const topBarHeightAtom = atom(0);

/** Over the five tabs: mascot, title, streak and cup. */
export function TopBar({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { largeText } = useTheme();
  const streak = useAtomValue(streakAtom);
  const setTipSheetOpen = useSetAtom(tipSheetOpenAtom);
  const setHeight = useSetAtom(topBarHeightAtom);
  return (
    <Bar onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {!largeText && (
        <View style={styles.mascot}>
          <Mascot size={size.mascotSmall} />
        </View>
      )}
      <Text variant={largeText ? 'row' : 'title'} role="heading" aria-level={1} style={styles.barTitle}>
        {title}
      </Text>
      <SpokenView
        role="img"
        aria-label={t('bar.streak', { count: streak })}
        style={styles.streak}
        testID="streak"
      >
        <Icon name={streak > 0 ? 'flame' : 'flame-outline'} colour={streak > 0 ? 'coralText' : 'body'} />
        <Text variant="row">{streak}</Text>
      </SpokenView>
      <IconButton
        icon="cafe-outline"
        label={t('bar.tip')}
        testID="tip-cup"
        onPress={() => setTipSheetOpen(true)}
      />
    </Bar>
  );
}
