// Importing it starts SQLite's worker, which then loads beside the rest of the app.
import 'expo-sqlite';

void import('@/launch');
