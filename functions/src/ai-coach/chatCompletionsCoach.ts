import { logger } from 'firebase-functions';
import { z } from 'zod';
import { builtInCoach } from './builtInCoach';
import type { CoachModel } from './coachModel';
import { buildChatMessages, type ChatMessage } from './external/chatMessages';
import { findMoments } from './external/findMoments';

export interface ChatCompletionsSettings {
  /** The address without "/chat/completions", such as https://models.school.example/v1. */
  baseUrl: string;
  model: string;
  apiKey?: string;
  timeoutMs?: number;
}

// Leaves time for the built-in answer before the app's request times out.
const DEFAULT_TIMEOUT_MS = 12_000;
const MAX_REPLY_LENGTH = 4000;

const completionSchema = z.object({
  choices: z.tuple(
    [z.object({ message: z.object({ content: z.string().trim().min(1).max(MAX_REPLY_LENGTH) }) })],
    z.unknown(),
  ),
});

async function requestCompletion(
  { baseUrl, model, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS }: ChatCompletionsSettings,
  messages: ChatMessage[],
): Promise<string> {
  const response = await fetch(`${baseUrl.replace(/\/+$/, '')}/chat/completions`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(apiKey ? { Authorization: `Bearer ${apiKey}` } : {}),
    },
    body: JSON.stringify({ model, messages }),
    // A redirect would send the conversation to a host that the operator did not configure.
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`chat completion has status ${response.status}: expected 200`);
  }
  return completionSchema.parse(await response.json()).choices[0].message.content;
}

/** A language model answers practice questions; the built-in coach answers when it fails. */
export function createChatCompletionsCoach(settings: ChatCompletionsSettings): CoachModel {
  return {
    isExternal: true,
    async answerQuestion(request) {
      const builtInAnswer = await builtInCoach.answerQuestion(request);
      if (builtInAnswer.topic === 'off_topic') return builtInAnswer;
      try {
        const body = await requestCompletion(settings, buildChatMessages(request));
        return { ...builtInAnswer, body, moments: findMoments(body, request.clip.analysis) };
      } catch (error) {
        logger.warn('chat completion failed; using the built-in answer', { cause: String(error) });
        return builtInAnswer;
      }
    },
  };
}
