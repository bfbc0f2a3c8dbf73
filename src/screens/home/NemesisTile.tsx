import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { Tile } from '@/components/card/Tile';
import { Flag } from '@/components/flag/Flag';
import { Icon } from '@/components/text/Icon';
import { useTranslation } from '@/i18n/useTranslation';
import { nemesisAtom } from '@/state/courseViews';
import { flagBox } from '@/theme/tokens';

export function NemesisTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nemeses = useAtomValue(nemesisAtom);
  const open = nemeses.filter(({ mended }) => !mended);
  const [worst] = open;
  const calm = nemeses.length > 0 ? 'nemesis.allMended' : 'nemesis.none';
  return (
    <Tile
      title={t('nemesis.title')}
      caption={worst ? t('nemesis.tile', { count: open.length }) : t(calm)}
      picture={
        worst ? (
          <Flag iso2={worst.iso2} box={flagBox.medium} />
        ) : (
          <Icon name="shield-checkmark" size={flagBox.medium.height} colour="mint" />
        )
      }
      testID="open-nemesis"
      onPress={() => navigation.navigate('Nemesis')}
    />
  );
}
