/** The Android drawable that app.config.ts has generated for the status bar. */
export const NOTIFICATION_ICON = 'notification_icon';
