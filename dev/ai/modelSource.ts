import { existsSync } from 'node:fs';
import path from 'node:path';

/** 2.5 GB, Apache 2.0, supports all five locales. The URL is the publisher's own repository. */
const DEFAULT_MODEL_URL =
  'https://modelscope.cn/models/Qwen/Qwen3-4B-GGUF/resolve/master/Qwen3-4B-Q4_K_M.gguf';

/** `downloadUrl` is set if the GGUF file must first be downloaded to `filePath`. */
type ModelSource = { filePath: string; downloadUrl?: string };

/** `pathOrUrl` is the value of DEV_AI_MODEL. A download is cached under `dataDir`. */
export const resolveModelSource = (dataDir: string, pathOrUrl = DEFAULT_MODEL_URL): ModelSource => {
  if (/^https?:/.test(pathOrUrl)) {
    const { hostname, pathname } = new URL(pathOrUrl);
    const filePath = path.join(dataDir, 'models', hostname, pathname);
    return existsSync(filePath) ? { filePath } : { filePath, downloadUrl: pathOrUrl };
  }
  const filePath = path.resolve(pathOrUrl);
  if (!existsSync(filePath))
    throw new Error(`DEV_AI_MODEL must be an HTTP(S) URL or a file path: ${filePath} not found.`);
  return { filePath };
};
