import { type ReactNode, useState } from 'react';

import { Tappable } from '@/components/button/Tappable';
import { Text } from '@/components/text/Text';
import { useTranslation } from '@/i18n/useTranslation';
import { themedStyles } from '@/theme/theme';

/** A message may quote a value from a file, which can be of any length. */
const LONGEST = 200;

const useStyles = themedStyles(() => ({
  control: { justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
}));

/** The technical cause, in English, for a grown-up to open and pass on. */
export function Detail({ text }: { text: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  if (text === undefined) return null;
  const label = t('faults.showDetail');
  return (
    <>
      <Tappable
        label={label}
        aria-expanded={open}
        style={styles.control}
        testID="show-detail"
        onPress={() => setOpen(!open)}
      >
        <Text centred style={styles.label}>
          {label}
        </Text>
      </Tappable>
      {open && (
        <Text variant="caption" centred selectable testID="fault-detail">
          {text.replace(/^Error: /, '').slice(0, LONGEST)}
        </Text>
      )}
    </>
  );
}
