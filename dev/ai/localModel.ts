import { existsSync } from 'node:fs';
import path from 'node:path';

import { messageOf, serveChat, type ChatRequest, type RunningAi } from './chatServer';
import { loadRuntime } from './localRuntime';

/** 2.5 GB, Apache 2.0, trained on all five languages, and from its makers' own repository. */
const DEFAULT_MODEL = 'hf:Qwen/Qwen3-4B-GGUF/Qwen3-4B-Q4_K_M.gguf';
const CONTEXT_TOKENS = 6144;
/** As Qwen advises for replies without thinking. */
const SAMPLING = { topP: 0.8, topK: 20 };
/** Breaks the loops that small models fall into, and leaves room to repeat a placement's name. */
const LOOP_PENALTY = { dryRepeatPenalty: { strength: 0.8, allowedLength: 16 } };

type LocalAiConfig = { env: NodeJS.ProcessEnv; dataDir: string };

/** `model` is a GGUF file: its path, its URL, or `hf:owner/repository/file`. */
const locate = (model: string) => {
  if (/^(hf|https?):/.test(model)) return model;
  if (!existsSync(model))
    throw new Error(`DEV_AI_MODEL: there is no file at ${path.resolve(model)}`);
  return path.resolve(model);
};

export const startLocalAi = async ({ env, dataDir }: LocalAiConfig): Promise<RunningAi> => {
  const source = locate(env.DEV_AI_MODEL || DEFAULT_MODEL);
  const runtime = await loadRuntime(dataDir);
  const modelPath = await runtime
    .resolveModelFile(source, path.resolve(dataDir, 'models'))
    .catch((cause: unknown) => {
      const advice = 'Try again, or set DEV_AI_MODEL to a GGUF file on this computer.';
      throw new Error(`Could not download ${source}. ${advice}`, { cause });
    });
  const llama = await runtime.getLlama({ build: 'never', logLevel: 'error' });
  const model = await llama.loadModel({ modelPath });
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
  const server = await serveChat(path.basename(source, '.gguf'), (request, signal) => {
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
