import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chips } from '@/components/chips/Chips';
import { TabScreen } from '@/components/layout/TabScreen';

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
    <TabScreen title={t('tabs.medals')}>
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
    </TabScreen>
  );
}
