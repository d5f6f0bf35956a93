import { styleText } from 'node:util';

import { renderUnicodeCompact } from 'uqr';

import { lanAddress } from '../expo/lanAddress';
import { startMetro } from '../expo/metro';
import { launch } from '../stack/launch';

const host = process.env.HOST || lanAddress();

if (!host) {
  console.error("This computer is on no local network. Join the phone's Wi-Fi, or set HOST.");
  process.exit(1);
}

await launch({
  command: 'npm run phone',
  env: { ...process.env, HOST: host },
  onStarted: async ({ ports }, { url }) => {
    const link = `exp://${await startMetro({ port: ports.metro, host, apiUrl: url })}`;
    // Its own colours, because a light terminal would show the code inverted.
    for (const line of renderUnicodeCompact(link, { border: 2 }).split('\n')) {
      console.log(styleText(['whiteBright', 'bgBlack'], line));
    }
    console.log(`Scan this on a phone that has Expo Go and is on the same network: ${link}`);
  },
});
