import { type RouteProp, useRoute } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import { type ReactNode, useEffect } from 'react';

import { Card } from '@/components/card/Card';
import { Flag } from '@/components/flag/Flag';
import { PageBar } from '@/components/layout/PageBar';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { useColumnWidth } from '@/components/layout/useColumnWidth';
import { Locator } from '@/components/locator/Locator';
import { SpokenView } from '@/components/text/SpokenView';
import { Text } from '@/components/text/Text';
import { countryOf } from '@/countries/catalog';
import { describeFlag } from '@/countries/descriptions';
import { hookOf, hookPart } from '@/countries/hooks';
import { NOTED_COUNTRIES, STORY_COUNTRIES } from '@/countries/stories';
import type { Iso2 } from '@/countries/types';
import { useTranslation } from '@/i18n/useTranslation';
import type { StackRoutes } from '../routes';
import { send } from '@/state/course';
import { space } from '@/theme/tokens';

import { CourseStanding } from './CourseStanding';
import { useStyles } from './FlagDetailScreen.styles';
import { LookAlikes } from './LookAlikes';

/** Squarer flags are drawn narrower, so that they don't push the rest off the screen. */
const TALLEST_ASPECT = 1.4;

function Fact({ label, value }: { label: string; value: string }): ReactNode {
  const styles = useStyles();
  return (
    <SpokenView style={styles.fact}>
      <Text variant="caption">{label}</Text>
      <Text variant="row">{value}</Text>
    </SpokenView>
  );
}

function Story({ iso2 }: { iso2: Iso2 }): ReactNode {
  const { t } = useTranslation();
  useEffect(() => void send({ type: 'storyRead', iso2 }), [iso2]);
  return (
    <Card title={t('detail.story')} testID="story">
      <Text variant="lead">{t(`stories.${iso2}` as ParseKeys)}</Text>
    </Card>
  );
}

export function FlagDetailScreen(): ReactNode {
  const { t, language } = useTranslation();
  const styles = useStyles();
  const { iso2 } = useRoute<RouteProp<StackRoutes, 'FlagDetail'>>().params;
  const country = countryOf(iso2);
  const width = useColumnWidth() - 2 * space.lg;
  return (
    <Screen bar={<PageBar title={country.names[language]} />} testID={`detail-${iso2}`}>
      <Card>
        <Flag
          iso2={iso2}
          box={{ width, height: width / Math.max(country.aspect, TALLEST_ASPECT) }}
          label={t('study.flag', { description: describeFlag(iso2, t) })}
          ringed={hookPart(iso2)}
        />
        <Text variant="lead" colour="heading" centred testID="hook">
          {hookOf(iso2, t)}
        </Text>
      </Card>
      <Card>
        <Locator iso2={iso2} style={styles.map} />
        <Row>
          <Fact label={t('detail.capital')} value={country.capital[language]} />
          <Fact label={t('detail.continent')} value={t(`continents.${country.continent}`)} />
        </Row>
        {NOTED_COUNTRIES.includes(iso2) && (
          <Text variant="caption">{t(`atlasNotes.${iso2}` as ParseKeys)}</Text>
        )}
      </Card>
      {STORY_COUNTRIES.includes(iso2) && <Story iso2={iso2} />}
      <CourseStanding iso2={iso2} />
      <LookAlikes iso2={iso2} />
    </Screen>
  );
}
