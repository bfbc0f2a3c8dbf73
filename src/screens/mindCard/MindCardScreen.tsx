import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { type ComponentRef, type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button/Button';
import { Headline } from '@/components/feedback/Headline';
import { PageBar } from '@/components/layout/PageBar';
import { Screen } from '@/components/layout/Screen';
import { cardNeeds } from '@/features/profile/profile';
import { useTranslation } from '@/i18n/useTranslation';
import { answerCountAtom, planAtom, profileAtom } from '@/state/courseViews';
import { shareMindCard } from '@/state/sharing';

import { CardNeeds } from './CardNeeds';
import { useStyles } from './MindCardScreen.styles';
import { ProfileCard } from './ProfileCard';
import { ScoreHelp } from './ScoreHelp';

export function MindCardScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const picture = useRef<ComponentRef<typeof View>>(null);
  const profile = useAtomValue(profileAtom);
  const needs = cardNeeds(profile, useAtomValue(answerCountAtom));
  const { done } = useAtomValue(planAtom);
  const bar = <PageBar title={t('more.mindCard')} />;
  if (!profile || needs.length > 0) {
    const start = (
      <Button
        icon="play"
        label={t('home.start')}
        testID="earn-mind-card"
        onPress={() => navigation.navigate('Lesson', { type: done ? 'learnMore' : 'startLesson' })}
      />
    );
    return (
      <Screen bar={bar} dock={start}>
        <Headline mood="calm" title={t('mindCard.none')} message={t('mindCard.noneHelp')} />
        <CardNeeds needs={needs} />
        <ScoreHelp />
      </Screen>
    );
  }
  const share = (
    <Button
      icon="share-social"
      label={t('common.share')}
      testID="share-mind-card"
      onPress={() => picture.current && shareMindCard(picture.current)}
    />
  );
  return (
    <Screen bar={bar} dock={share}>
      <View ref={picture} collapsable={false} style={styles.picture} testID="mind-card">
        <ProfileCard profile={profile} />
      </View>
      <ScoreHelp />
    </Screen>
  );
}
