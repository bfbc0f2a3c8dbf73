import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';

import { WIDGET_NAME, type WidgetSnapshot } from '@/features/widget/types';

import { writeSnapshot } from './android/files';
import { ModePicker } from './android/ModePicker';
import { drawWidget, handleWidgetTask } from './android/task';

export async function publishWidgets(snapshot: WidgetSnapshot): Promise<void> {
  writeSnapshot(snapshot);
  await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: drawWidget });
}

export function registerWidgets(): void {
  registerWidgetTaskHandler(handleWidgetTask);
  registerWidgetConfigurationScreen(ModePicker);
}
