import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card/Card';
import { Mascot } from '@/components/mascot/Mascot';
import { ProgressBar } from '@/components/stats/ProgressBar';
import { Icon, type IconName } from '@/components/text/Icon';
import { SpokenView } from '@/components/text/SpokenView';
import { Text } from '@/components/text/Text';
import { SCORES } from '@/features/profile/profile';
import type { ProfileScores, ProfileType } from '@/features/profile/scores';
import { useTranslation } from '@/i18n/useTranslation';
import { useTheme } from '@/theme/theme';
import { size } from '@/theme/tokens';

import { useStyles } from './MindCardScreen.styles';

const ICONS: Record<ProfileType, IconName> = {
  detailDetective: 'search',
  cartographer: 'map',
  storyteller: 'book',
  sprinter: 'flash',
  collector: 'albums',
};

/** The type and the five scores, and nothing that says who the learner is. */
export function ProfileCard({ profile }: { profile: ProfileScores }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { largeText } = useTheme();
  return (
    <Card>
      <View style={styles.type}>
        <Icon name={ICONS[profile.type]} size={size.iconLarge} colour="onAccent" />
        <Text
          variant={largeText ? 'row' : 'display'}
          role="heading"
          colour="onAccent"
          centred
          testID="mind-type"
        >
          {t(`mindCard.types.${profile.type}.title`)}
        </Text>
        <Text colour="onAccent" centred>
          {t(`mindCard.types.${profile.type}.description`)}
        </Text>
      </View>
      {SCORES.map((name) => {
        const title = t(`mindCard.scores.${name}.title`);
        const value = profile[name];
        return (
          <SpokenView
            key={name}
            role="img"
            aria-label={t('mindCard.score', { title, value })}
            style={styles.score}
          >
            <View style={styles.line}>
              <Text variant="row">{title}</Text>
              <Text variant="row" testID={`score-${name}`}>
                {value}
              </Text>
            </View>
            <ProgressBar share={value / 100} />
          </SpokenView>
        );
      })}
      <View style={styles.footer}>
        <Mascot mood="happy" size={size.thumb} />
        <Text variant="caption">{t('mindCard.footer')}</Text>
      </View>
    </Card>
  );
}
