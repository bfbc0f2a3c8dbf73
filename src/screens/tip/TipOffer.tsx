import { useAtomValue } from 'jotai';
import { type ReactNode, useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/button/Button';
import { Tappable } from '@/components/button/Tappable';
import { Headline } from '@/components/feedback/Headline';
import { Icon, type IconName } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import type { TipSize } from '@/features/tips/types';
import { useTranslation } from '@/i18n/useTranslation';
import { buyTip, closeTipSheet, loadTips, purchaseAtom, tipOfferAtom } from '@/state/tips';
import { useTheme } from '@/theme/theme';

import { useStyles } from './TipSheet.styles';

const ICONS: Record<TipSize, IconName> = { small: 'cafe-outline', medium: 'cafe', large: 'gift-outline' };

/** The three tips, or whatever stands in their place: a spinner, a retry or the thank-you. */
export function TipOffer(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colours, largeText } = useTheme();
  const { status, tips } = useAtomValue(tipOfferAtom);
  const purchase = useAtomValue(purchaseAtom);
  const spinning = status === 'waiting' || purchase === 'waiting';
  useEffect(() => void loadTips(), []);

  if (status === 'thanked') {
    return (
      <>
        <Headline mood="happy" title={t('tip.thanks')} message={t('tip.thanksMessage')} />
        <Button label={t('common.done')} onPress={closeTipSheet} />
      </>
    );
  }
  return (
    <>
      <Text>{t('tip.about')}</Text>
      <View style={styles.offer}>
        {/* They stay in place while the store is busy, so that the focus is not lost. */}
        {tips.map(({ id, price }) => (
          <Tappable
            key={id}
            label={`${t(`tip.sizes.${id}`)}, ${price}`}
            aria-busy={purchase !== 'none'}
            style={[styles.tip, purchase !== 'none' && styles.dimmed]}
            testID={`tip-${id}`}
            onPress={() => buyTip(id)}
          >
            {!largeText && <Icon name={ICONS[id]} />}
            <Text variant="row" style={styles.name}>
              {t(`tip.sizes.${id}`)}
            </Text>
            <View style={styles.price}>
              <Text variant="row" colour="onAccent">
                {price}
              </Text>
            </View>
          </Tappable>
        ))}
        {spinning && (
          <View style={styles.waiting} testID="tip-spinner">
            <ActivityIndicator aria-label={t('tip.waiting')} color={colours.mintText} />
            <Text aria-hidden>{t('tip.waiting')}</Text>
          </View>
        )}
        {purchase === 'slow' && status === 'ready' && (
          <View style={styles.waiting} testID="tip-open">
            <Text>{t('tip.waiting')}</Text>
          </View>
        )}
        {status === 'unreachable' && (
          <>
            <Text variant="row">{t('tip.unreachable')}</Text>
            <Button tone="yellow" label={t('common.retry')} onPress={loadTips} />
          </>
        )}
      </View>
    </>
  );
}
