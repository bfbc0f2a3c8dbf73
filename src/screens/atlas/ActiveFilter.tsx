import type { ReactNode } from 'react';

import { Tappable } from '@/components/button/Tappable';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import type { AtlasFilter } from '@/features/atlas/filter';
import { useTranslation } from '@/i18n/useTranslation';
import { size } from '@/theme/tokens';

import { useStyles } from './AtlasScreen.styles';

/** Names the chips that are on, which may have scrolled out of sight, and clears them. */
export function ActiveFilter({ filter, onClear }: { filter: AtlasFilter; onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const filters = [
    ...filter.continents.map((continent) => t(`continents.${continent}`)),
    ...filter.colours.map((colour) => t(`flag.colour.${colour}.name`)),
  ];
  const summary = t('atlas.filterOn', { filters: filters.join(t('flag.comma')) });
  return (
    <Tappable
      label={`${summary}\n${t('atlas.clearFilters')}`}
      style={styles.active}
      testID="atlas-filter-on"
      onPress={onClear}
    >
      <Icon name="funnel" size={size.iconSmall} colour="onAccent" />
      <Text variant="tab" colour="onAccent" numberOfLines={2} style={styles.fill}>
        {summary}
      </Text>
      <Icon name="close-circle" colour="onAccent" />
    </Tappable>
  );
}
