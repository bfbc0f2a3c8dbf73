import { createElement } from 'react';
import type { WidgetInfo, WidgetRepresentation, WidgetTaskHandlerProps } from 'react-native-android-widget';

import { frameAt } from '@/features/widget/snapshot';
import { widgetColours } from '@/services/widgets/colours';

import { FACES, NEXT_ACTION } from './faces';
import { forgetChoice, readChoice, readSnapshot, saveChoice } from './files';

export function drawWidget({ widgetId, width, height }: WidgetInfo): WidgetRepresentation {
  const snapshot = readSnapshot();
  const frame = frameAt(snapshot, Date.now(), readChoice(widgetId));
  const { light, dark } = widgetColours(snapshot.theme);
  return {
    light: createElement(FACES[frame.mode], { frame, width, height, colours: light }),
    dark: createElement(FACES[frame.mode], { frame, width, height, colours: dark }),
  };
}

/** Android runs this with the app closed: when a widget is added, resized, pressed or due for an update. */
export async function handleWidgetTask(task: WidgetTaskHandlerProps): Promise<void> {
  const { widgetInfo, widgetAction, clickAction, clickActionData, renderWidget } = task;
  if (widgetAction === 'WIDGET_DELETED') return forgetChoice(widgetInfo.widgetId);
  if (clickAction === NEXT_ACTION) {
    saveChoice(widgetInfo.widgetId, { currentIso2: String(clickActionData?.currentIso2) });
  }
  renderWidget(drawWidget(widgetInfo));
}
