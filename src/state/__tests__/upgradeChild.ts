// Opens the app, and kills itself at the given statement. It ends normally if there are not that many.
import { flushCompileCache } from 'node:module';

import { openStorage } from '../startup';
import { device } from './standIns';

const [folder, statement] = process.argv.slice(2);
let left = Number(statement);
device.folder = folder;
device.watch = (sql, connection) => {
  // So that unfinished pages reach the file, as they do on a long log.
  if (sql === 'BEGIN') connection.exec('PRAGMA cache_size = 1');
  if (left-- === 0) process.kill(process.pid, 'SIGKILL');
};
// A killed process would never write it.
flushCompileCache();

void openStorage();
