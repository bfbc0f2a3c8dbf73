import { createWidget } from 'expo-widgets';

import { WIDGET_NAME, type WidgetSnapshot } from '@/features/widget/types';
import { cover } from '@/theme/cover';

import { widgetColours } from './colours';
import { FlagWidget } from './ios/FlagWidget';

export async function publishWidgets({ frames, theme }: WidgetSnapshot): Promise<void> {
  const colours = widgetColours(theme);
  createWidget(WIDGET_NAME, FlagWidget).updateTimeline(
    frames.map((frame) => ({ date: new Date(frame.from), props: { ...frame, colours, cover } })),
  );
}

/** The widget runs in an extension of its own, and never calls the app. */
export function registerWidgets(): void {}
