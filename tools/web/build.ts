// Exports the web app. With --stand-ins it makes the test build, which has the stand-ins for tips and reminders.
import { exportWeb } from './export';

const standIns = process.argv.includes('--stand-ins');
void exportWeb('.', standIns ? '.build/web-test' : 'dist', standIns);
