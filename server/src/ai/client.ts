export type AiMessage = { role: 'system' | 'user'; content: string };

export type AiRequest = {
  messages: AiMessage[];
  format: { name: string; schema: object };
  maxTokens: number;
};

export type AiClient = {
  /** Rejects with an `AiRefusal` when the server answers with an error status. */
  complete: (request: AiRequest, signal: AbortSignal) => Promise<{ text: string; cutOff: boolean }>;
};

type AiSettings = {
  baseUrl: string;
  model: string;
  apiKey?: string;
  reasoningEffort?: string;
};

type Completion = {
  choices?: { message?: { content?: unknown }; finish_reason?: string }[];
} | null;

/** Ollama samples at 1 unless told otherwise, and small models then invent words. */
const TEMPERATURE = 0.5;

/** Carries the status alone: an error's body may quote the prompt. */
export class AiRefusal extends Error {
  constructor(readonly status: number) {
    super(`The AI server answered ${status}`);
  }
}

export const createAiClient = ({
  baseUrl,
  model,
  apiKey,
  reasoningEffort,
}: AiSettings): AiClient => ({
  complete: async ({ messages, format, maxTokens }, signal) => {
    const response = await fetch(`${baseUrl.replace(/\/+$/, '')}/chat/completions`, {
      method: 'POST',
      signal,
      headers: {
        'Content-Type': 'application/json',
        ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
      },
      body: JSON.stringify({
        model,
        messages,
        stream: false,
        max_tokens: maxTokens,
        temperature: TEMPERATURE,
        reasoning_effort: reasoningEffort,
        response_format: { type: 'json_schema', json_schema: { ...format, strict: true } },
      }),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new AiRefusal(response.status);
    }
    const choice = ((await response.json()) as Completion)?.choices?.[0];
    const content = choice?.message?.content;
    return {
      text: typeof content === 'string' ? content : '',
      cutOff: choice?.finish_reason === 'length',
    };
  },
});
