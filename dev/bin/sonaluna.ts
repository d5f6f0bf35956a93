import { homedir } from 'node:os';
import path from 'node:path';

import { launch } from '../stack/launch';
import { exportedWebApp } from '../web/exported';

// The installed command: its web app is already built, and its data must outlast an upgrade.
await launch({
  command: 'sonaluna',
  dataDir: path.join(homedir(), '.sonaluna'),
  prepareWeb: () => exportedWebApp(),
});
