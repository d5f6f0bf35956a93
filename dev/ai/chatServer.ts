import { createServer } from 'node:http';

import express from 'express';

import type { AiMessage, AiRequest } from '../../server/src/ai/client';
import { listen, LOOPBACK } from '../listen';

export type ChatRequest = {
  messages: AiMessage[];
  temperature: number;
  max_tokens: number;
  response_format: { json_schema: AiRequest['format'] };
};

type ChatAnswer = { content: string; cutOff?: boolean };

export type RunningAi = { baseUrl: string; model: string; stop: () => Promise<void> };

export const messageOf = (
  { messages }: Pick<ChatRequest, 'messages'>,
  role: AiMessage['role'],
): string => messages.find((message) => message.role === role)?.content ?? '';

/** Serves `answer` on loopback as OpenAI's chat protocol. `signal` fires when the caller leaves. */
export const serveChat = async (
  model: string,
  answer: (request: ChatRequest, signal: AbortSignal) => ChatAnswer | Promise<ChatAnswer>,
): Promise<RunningAi> => {
  const app = express().post('/v1/chat/completions', express.json(), async (req, res) => {
    const caller = new AbortController();
    res.on('close', () => caller.abort());
    try {
      const { content, cutOff } = await answer(req.body as ChatRequest, caller.signal);
      const message = { role: 'assistant', content };
      res.json({ model, choices: [{ message, finish_reason: cutOff ? 'length' : 'stop' }] });
    } catch (error) {
      if (!caller.signal.aborted) throw error;
    }
  });
  const server = createServer(app);
  return {
    baseUrl: `http://${LOOPBACK}:${await listen(server)}/v1`,
    model,
    stop: () =>
      new Promise((resolve) => {
        server.close(() => resolve()).closeAllConnections();
      }),
  };
};
