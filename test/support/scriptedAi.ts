import { createServer, type IncomingHttpHeaders } from 'node:http';
import { json } from 'node:stream/consumers';

import type { ChatRequest } from '../../dev/ai/chatServer';
import { standInAnswer } from '../../dev/ai/standIn';
import { listen, LOOPBACK } from '../../dev/listen';

/** `content` is the model's text; `body` replaces the whole HTTP reply. */
type AiReply = { status?: number; content?: string; finishReason?: string; body?: string };

/** `valid` is the stand-in's answer to the request. */
export type AiStep = (valid: Record<string, unknown>) => AiReply | Promise<AiReply>;

export const answering =
  (changes: object = {}): AiStep =>
  (valid) => ({ content: JSON.stringify({ ...valid, ...changes }) });

export const silence: AiStep = () => new Promise(() => undefined);

/** A step that answers once it is released. */
export const held = () => {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  const step: AiStep = (valid) => released.then(() => answering()(valid));
  return { step, release };
};

/** An OpenAI-compatible server that records its calls and plays a script, repeating the last step. */
export const startScriptedAi = async () => {
  const calls: { url?: string; headers: IncomingHttpHeaders; body: ChatRequest }[] = [];
  let steps: AiStep[] = [];
  const server = createServer(async (req, res) => {
    const request = (await json(req)) as ChatRequest;
    const step = steps[calls.length] ?? steps.at(-1) ?? answering();
    calls.push({ url: req.url, headers: req.headers, body: request });
    const {
      status = 200,
      content,
      finishReason = 'stop',
      body,
    } = await step(standInAnswer(request));
    const choices = [{ message: { content }, finish_reason: finishReason }];
    res.writeHead(status).end(body ?? JSON.stringify({ choices }));
  });
  return {
    baseUrl: `http://${LOOPBACK}:${await listen(server)}/v1`,
    calls,
    /** Also forgets the calls so far. With no steps, every answer is valid. */
    play: (...script: AiStep[]) => {
      steps = script;
      calls.length = 0;
    },
    userMessage: (call = 0) => calls[call].body.messages[1].content,
    material: (call = 0) => JSON.parse(calls[call].body.messages[1].content.split('\n')[0]),
    stop: () => server.close().closeAllConnections(),
  };
};
