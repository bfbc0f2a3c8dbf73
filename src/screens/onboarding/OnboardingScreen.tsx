import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/button/Button';
import { Headline } from '@/components/feedback/Headline';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { LanguageChoice } from '@/components/settings/LanguageChoice';
import { Text } from '@/components/text/Text';
import { useTranslation } from '@/i18n/useTranslation';
import { send } from '@/state/course';
import { space } from '@/theme/tokens';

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
      <Row gap={space.sm}>
        <Button
          tone="plain"
          label={t('onboarding.skip')}
          testID="skip-mindscan"
          onPress={() => send({ type: 'skipScan' })}
        />
        <Button
          tone="plain"
          label={t('onboarding.restore')}
          hint={t('onboarding.restoreHelp')}
          testID="open-restore"
          onPress={() => navigation.navigate('Restore')}
        />
      </Row>
    </>
  );
  return (
    <Screen dock={dock} testID="onboarding">
      <Headline mood="happy" title={t('onboarding.title')} message={t('onboarding.scanHelp')} />
      <Text variant="group" role="heading">
        {t('more.language')}
      </Text>
      <LanguageChoice />
    </Screen>
  );
}
