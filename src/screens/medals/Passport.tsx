import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/button/IconButton';
import { Card } from '@/components/card/Card';
import { Headline } from '@/components/feedback/Headline';
import { Flag } from '@/components/flag/Flag';
import { LiveText } from '@/components/text/LiveText';
import { SpokenView } from '@/components/text/SpokenView';
import { Text } from '@/components/text/Text';
import { useCountryName } from '@/components/text/useCountryName';
import { COUNTRIES } from '@/countries/catalog';
import { dateFormat } from '@/i18n/dates';
import { useTranslation } from '@/i18n/useTranslation';
import { DAY_MS } from '@/lib/calendar';
import { awardsAtom } from '@/state/courseViews';
import { flagBox, motion } from '@/theme/tokens';

import { useStyles } from './MedalsScreen.styles';

const STAMPS_PER_PAGE = 8;
const TILTS = [`-${motion.tilt}`, motion.tilt, motion.tilt, `-${motion.tilt}`] as const;

/** Newest stamps first. The pages go round, so the oldest are one tap away too. */
export function Passport(): ReactNode {
  const { t, language } = useTranslation();
  const styles = useStyles();
  const nameOf = useCountryName();
  const dates = dateFormat(language, 'UTC');
  const [turns, setTurns] = useState(0);
  const stamps = useAtomValue(awardsAtom)
    .flatMap(({ kind, iso2, earnedAt, earnedDay }) =>
      kind === 'stamp' && iso2 ? [{ iso2, earnedAt, earnedDay }] : [],
    )
    .sort((a, b) => b.earnedAt - a.earnedAt);
  if (stamps.length === 0) {
    return <Headline mood="calm" title={t('medals.noStamps')} message={t('medals.noStampsHelp')} />;
  }
  const pages = Math.ceil(stamps.length / STAMPS_PER_PAGE);
  const page = ((turns % pages) + pages) % pages;
  return (
    <Card title={t('medals.stamps', { earned: stamps.length, total: COUNTRIES.length })} testID="passport">
      {pages > 1 && (
        <View style={styles.pager}>
          <IconButton
            outlined
            icon="chevron-back"
            label={t('medals.previousPage')}
            repeats
            testID="previous-page"
            onPress={() => setTurns(page - 1)}
          />
          <LiveText centred style={styles.fill}>
            {t('medals.page', { page: page + 1, total: pages })}
          </LiveText>
          <IconButton
            outlined
            icon="chevron-forward"
            label={t('medals.nextPage')}
            repeats
            testID="next-page"
            onPress={() => setTurns(page + 1)}
          />
        </View>
      )}
      <View style={styles.stamps}>
        {stamps
          .slice(page * STAMPS_PER_PAGE, (page + 1) * STAMPS_PER_PAGE)
          .map(({ iso2, earnedDay }, index) => (
            <SpokenView key={iso2} style={styles.stamp} testID={`stamp-${iso2}`}>
              <View style={[styles.picture, { transform: [{ rotate: TILTS[index % TILTS.length]! }] }]}>
                <Flag iso2={iso2} box={flagBox.thumbnail} />
              </View>
              <Text variant="tab" centred>
                {nameOf(iso2)}
              </Text>
              <Text variant="caption" colour="mintText" centred>
                {dates.format(earnedDay * DAY_MS)}
              </Text>
            </SpokenView>
          ))}
      </View>
    </Card>
  );
}
