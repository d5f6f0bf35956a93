import { launch } from '../stack/launch';
import { ensureWebBuild } from '../web/build';
import { exportedWebApp } from '../web/exported';

await launch({
  command: 'npm start',
  prepareWeb: async () => {
    await ensureWebBuild(console.log);
    return exportedWebApp();
  },
});
