import type { WidgetSnapshot } from '@/features/widget/types';
import { palettes, type Palette, type Scheme } from '@/theme/palette';

/** The palette for each of the phone's appearances. A theme chosen in the app holds for both. */
export function widgetColours(theme: WidgetSnapshot['theme']): Record<Scheme, Palette> {
  return theme === 'system' ? palettes : { light: palettes[theme], dark: palettes[theme] };
}
