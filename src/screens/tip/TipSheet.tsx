import BottomSheet, { type BottomSheetBackgroundProps, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/button/IconButton';
import { shielded } from '@/components/button/TapShield';
import { StandInPanel } from '@/components/settings/StandInPanel';
import { FocusedHeading } from '@/components/text/FocusedHeading';
import { Text } from '@/components/text/Text';
import { useTranslation } from '@/i18n/useTranslation';
import { closeTipSheet, hasTips, tipStandIn } from '@/state/tips';
import { useTheme } from '@/theme/theme';
import { size, space } from '@/theme/tokens';

import { TipOffer } from './TipOffer';
import { useStyles } from './TipSheet.styles';
import { useModalLayer } from './useModalLayer';

/** The library's own ground, handle and backdrop speak English to a screen reader, so none is used. */
function Ground({ style, pointerEvents }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();
  return <View style={[style, styles.ground, { pointerEvents }]} />;
}

export function TipSheet(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { largeText } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const layer = useModalLayer(closeTipSheet);
  return (
    <View
      ref={layer}
      role="dialog"
      aria-modal
      aria-label={t('bar.tip')}
      onAccessibilityEscape={closeTipSheet}
      style={styles.layer}
      testID="tip-sheet"
    >
      <GestureHandlerRootView>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={[styles.layer, styles.scrim]}
          onPress={shielded(closeTipSheet)}
        />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={Ground}
          handleComponent={null}
          enablePanDownToClose
          onClose={closeTipSheet}
          topInset={insets.top + space.xl}
          style={{ marginHorizontal: Math.max(0, (width - size.column) / 2) }}
        >
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom: space.lg + insets.bottom }]}>
              <View style={styles.header}>
                <FocusedHeading label={t('bar.tip')} style={styles.fill}>
                  <Text variant={largeText ? 'row' : 'title'}>{t('bar.tip')}</Text>
                </FocusedHeading>
                <IconButton
                  icon="close"
                  label={t('common.close')}
                  testID="close-tip"
                  onPress={closeTipSheet}
                />
              </View>
              {hasTips ? <TipOffer /> : <Text variant="lead">{t('tip.phoneOnly')}</Text>}
              {tipStandIn && <StandInPanel standIn={tipStandIn} />}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </View>
  );
}
