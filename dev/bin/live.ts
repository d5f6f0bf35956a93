import { startMetro } from '../expo/metro';
import { launch } from '../stack/launch';
import { liveWebApp } from '../web/live';

await launch({
  command: 'npm run dev',
  prepareWeb: async ({ env, ports }) =>
    liveWebApp(env.METRO_URL ?? `http://${await startMetro({ port: ports.metro })}`),
});
