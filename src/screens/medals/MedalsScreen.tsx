import { type ReactNode, useState } from 'react';

import { Chips } from '@/components/chips/Chips';
import { Screen } from '@/components/layout/Screen';
import { useTranslation } from '@/i18n/useTranslation';

import { Achievements } from './Achievements';
import { ContinentMedals } from './ContinentMedals';
import { Passport } from './Passport';

const SECTIONS = { medals: ContinentMedals, achievements: Achievements, passport: Passport };
type SectionName = keyof typeof SECTIONS;

export function MedalsScreen(): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState<SectionName>('medals');
  const Section = SECTIONS[shown];
  return (
    <Screen inTab>
      <Chips
        few
        label={t('tabs.medals')}
        options={(Object.keys(SECTIONS) as SectionName[]).map((value) => ({
          value,
          label: t(`medals.sections.${value}`),
        }))}
        chosen={shown}
        testID="show"
        onPress={setShown}
      />
      <Section />
    </Screen>
  );
}
