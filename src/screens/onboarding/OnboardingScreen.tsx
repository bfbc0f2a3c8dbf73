import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/Button';
import { Headline } from '@/components/feedback/Headline';
import { Screen } from '@/components/layout/Screen';
import { Group } from '@/components/settings/Group';
import { LanguageChoice } from '@/components/settings/LanguageChoice';
import { LinkRow } from '@/components/settings/rows';
import { Text } from '@/components/text/Text';
import { send } from '@/state/course';

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dock = (
    <>
      <Button
        label={t('onboarding.takeScan')}
        hint={t('onboarding.scanHelp')}
        testID="take-mindscan"
        onPress={() => navigation.navigate('MindScan')}
      />
      <Button
        tone="plain"
        label={t('onboarding.skip')}
        testID="skip-mindscan"
        onPress={() => send({ type: 'skipScan' })}
      />
    </>
  );
  return (
    <Screen dock={dock} testID="onboarding">
      <Headline mood="happy" title={t('onboarding.title')} message={t('onboarding.scanHelp')} />
      <Text variant="group" role="heading">
        {t('more.language')}
      </Text>
      <LanguageChoice />
      <Group>
        <LinkRow
          icon="download-outline"
          title={t('onboarding.restore')}
          description={t('onboarding.restoreHelp')}
          testID="open-restore"
          onPress={() => navigation.navigate('Restore')}
        />
      </Group>
    </Screen>
  );
}
