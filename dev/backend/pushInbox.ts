import { once } from 'node:events';
import { createServer } from 'node:http';
import { pushDataSchema } from '@clubform/domain/documents/notification';
import express from 'express';
import { z } from 'zod';
import { createInMemoryPushGateway, type RecordedPush } from './inMemoryPushGateway';

const pushRequestSchema = z.object({
  notifications: z
    .array(
      z.object({
        tokens: z.array(z.string().min(1)).min(1),
        platform: z.literal([1, 2]),
        title: z.string(),
        message: z.string(),
        data: z.object({ body: pushDataSchema }),
      }),
    )
    .min(1),
});

export interface PushInbox {
  url: string;
  pushes: readonly RecordedPush[];
  close(): Promise<void>;
}

/**
 * Stands in for the gorush relay: POST /api/push records, and GET /pushes lists the records.
 * It is a server because the Functions emulator's workers share no memory. Port 0 picks a free one.
 */
export async function startPushInbox(address: { host: string; port: number }): Promise<PushInbox> {
  const gateway = createInMemoryPushGateway();
  const app = express();

  app.post('/api/push', express.json(), async (request, response) => {
    const result = pushRequestSchema.safeParse(request.body);
    if (!result.success) {
      response.status(400).json({ code: 400, message: z.prettifyError(result.error) });
      return;
    }
    const { notifications } = result.data;
    for (const { title, message, data } of notifications) {
      const { user_id: userId, ...target } = data.body;
      await gateway.send(userId, { ...target, title, body: message });
    }
    const tokenCount = notifications.flatMap(({ tokens }) => tokens).length;
    response.json({ success: 'ok', counts: tokenCount, logs: [] });
  });
  app.get('/pushes', (_request, response) => void response.json(gateway.pushes));

  const server = createServer(app).listen(address.port, address.host);
  await once(server, 'listening');
  const { port } = z.object({ port: z.number() }).parse(server.address());
  return {
    url: `http://${address.host}:${port}`,
    pushes: gateway.pushes,
    async close(): Promise<void> {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
