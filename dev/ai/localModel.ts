import path from 'node:path';

import { messageOf, serveChat, type ChatRequest, type RunningAi } from './chatServer';
import { loadRuntime, type Runtime } from './localRuntime';
import { resolveModelSource } from './modelSource';

const CONTEXT_TOKENS = 6144;
/** As Qwen advises for replies without thinking. */
const SAMPLING = { topP: 0.8, topK: 20 };
/** Breaks the loops that small models fall into, and leaves room to repeat a placement's name. */
const LOOP_PENALTY = { dryRepeatPenalty: { strength: 0.8, allowedLength: 16 } };

type LocalAiConfig = { env: NodeJS.ProcessEnv; dataDir: string };

const downloadModel = async (runtime: Runtime, url: string, filePath: string) => {
  const destination = { directory: path.dirname(filePath), fileName: path.basename(filePath) };
  try {
    await runtime.resolveModelFile(url, destination);
  } catch (cause) {
    const message = `Download of ${url} failed. Retry, or set DEV_AI_MODEL to a GGUF file path.`;
    throw new Error(message, { cause });
  }
};

export const startLocalAi = async ({ env, dataDir }: LocalAiConfig): Promise<RunningAi> => {
  const { filePath, downloadUrl } = resolveModelSource(dataDir, env.DEV_AI_MODEL);
  const runtime = await loadRuntime(dataDir);
  if (downloadUrl) await downloadModel(runtime, downloadUrl, filePath);
  const llama = await runtime.getLlama({ build: 'never', logLevel: 'error' });
  const model = await llama.loadModel({ modelPath: filePath });
  const threads = Number(env.DEV_AI_THREADS) || undefined;
  const context = await model.createContext({ contextSize: { max: CONTEXT_TOKENS }, threads });
  const contextSequence = context.getSequence();
  const chatWrapper = runtime.resolveChatWrapper(model, {
    customWrapperSettings: {
      qwen: { thoughts: 'discourage' },
      jinjaTemplate: { reasoning: false },
    },
  });

  const answer = async (request: ChatRequest, signal: AbortSignal) => {
    const grammar = await llama.createGrammarForJsonSchema(
      request.response_format.json_schema.schema,
    );
    const systemPrompt = messageOf(request, 'system');
    const session = new runtime.LlamaChatSession({ contextSequence, chatWrapper, systemPrompt });
    const settings = {
      ...SAMPLING,
      ...LOOP_PENALTY,
      grammar,
      maxTokens: request.max_tokens,
      temperature: request.temperature,
      signal,
    };
    const { responseText, stopReason } = await session
      .promptWithMeta(messageOf(request, 'user'), settings)
      .finally(() => session.dispose());
    return { content: responseText, cutOff: stopReason === 'maxTokens' };
  };

  // One sequence serves one request at a time.
  let queue: Promise<unknown> = Promise.resolve();
  const server = await serveChat(path.basename(filePath, '.gguf'), (request, signal) => {
    const turn = queue.then(() => answer(request, signal));
    queue = Promise.allSettled([turn]);
    return turn;
  });
  return {
    ...server,
    stop: async () => {
      await server.stop();
      await queue;
      await llama.dispose();
    },
  };
};
