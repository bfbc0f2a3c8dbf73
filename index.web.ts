// Importing it starts SQLite's worker, which then loads beside the rest of the app.
import 'expo-sqlite';

import { claimStorage } from '@/db/connect';

// The app asks again, and shows a refusal.
claimStorage().catch(() => undefined);
// A page always shows the app, so the database need not wait for the first render.
void import('@/launch').then(({ startApp }) => startApp());
