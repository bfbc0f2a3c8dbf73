import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { registerReminderTaps } from '@/services/reminders';
import { registerWidgets } from '@/services/widgets';

export { startApp } from '@/state/startup';

registerRootComponent(App);

// The phone can call these with no screen showing, so they are registered here and not in a component.
registerReminderTaps();
registerWidgets();
