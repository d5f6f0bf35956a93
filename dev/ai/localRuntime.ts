import { execSync } from 'node:child_process';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const PACKAGE = 'node-llama-cpp';
/** The last release that runs on Node 20. */
const VERSION = '3.21.1';

type Model = {
  createContext: (options: {
    contextSize: { max: number };
    threads?: number;
  }) => Promise<{ getSequence: () => object }>;
};

type Llama = {
  loadModel: (options: { modelPath: string }) => Promise<Model>;
  createGrammarForJsonSchema: (schema: object) => Promise<object>;
  dispose: () => Promise<void>;
};

type Session = {
  promptWithMeta: (
    prompt: string,
    options: object,
  ) => Promise<{ responseText: string; stopReason: string }>;
  dispose: () => void;
};

/** What is used of the package. Its own types are absent until it is installed. */
export type Runtime = {
  resolveModelFile: (
    url: string,
    options: { directory: string; fileName: string },
  ) => Promise<string>;
  getLlama: (options: { build: 'never'; logLevel: 'error' }) => Promise<Llama>;
  resolveChatWrapper: (model: Model, options: object) => object;
  LlamaChatSession: new (options: object) => Session;
};

/** Installed on first use and apart from the project, since its binaries run to 700 MB. */
export const loadRuntime = async (directory: string): Promise<Runtime> => {
  const folder = path.resolve(directory, `${PACKAGE}-${VERSION}`);
  const manifest = path.join(folder, 'package.json');
  // npm writes this file last, so an interrupted install is run again.
  if (!existsSync(path.join(folder, 'node_modules/.package-lock.json'))) {
    console.log(`Installing ${PACKAGE} in ${folder}…`);
    mkdirSync(folder, { recursive: true });
    writeFileSync(
      manifest,
      JSON.stringify({ private: true, dependencies: { [PACKAGE]: VERSION } }),
    );
    execSync('npm install --prefix . --ignore-scripts --no-audit --no-fund', {
      cwd: folder,
      stdio: 'inherit',
    });
  }
  return (await import(pathToFileURL(createRequire(manifest).resolve(PACKAGE)).href)) as Runtime;
};
