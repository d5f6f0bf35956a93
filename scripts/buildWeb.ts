import { ensureWebBuild } from '../dev/web/build';

// To stderr, because `npm pack` runs this and its stdout is the tarball's name.
await ensureWebBuild(console.error);
