import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { useCalendars } from 'expo-localization';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { LinkRow } from '@/components/settings/rows';
import { useTheme } from '@/theme/theme';

export interface TimeRowProps {
  title: string;
  /** HH:mm. */
  time: string;
  onChange: (time: string) => void;
}

/** The phone's own time picker: wheels under the row on iOS, a dialog on Android. */
export function TimeRow({ title, time, onChange }: TimeRowProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { scheme } = useTheme();
  const [{ uses24hourClock }] = useCalendars();
  const [open, setOpen] = useState(false);
  const inline = Platform.OS === 'ios';
  const is24Hour = uses24hourClock ?? true;
  // Any date without a clock change will do.
  const value = new Date(`2025-01-15T${time}`);
  const clock = new Intl.DateTimeFormat(i18n.language, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: is24Hour ? 'h23' : 'h12',
  });
  return (
    <>
      <LinkRow title={title} description={clock.format(value)} onPress={() => setOpen(!open)} />
      {open && (
        <DateTimePicker
          mode="time"
          display={inline ? 'spinner' : 'default'}
          value={value}
          is24Hour={is24Hour}
          themeVariant={scheme}
          positiveButton={{ label: t('common.done') }}
          negativeButton={{ label: t('common.cancel') }}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, picked) => {
            setOpen(inline);
            onChange(picked.toTimeString().slice(0, 5));
          }}
        />
      )}
    </>
  );
}
