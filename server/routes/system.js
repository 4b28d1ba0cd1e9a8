import {z} from 'zod';

export async function addSystemRoutes(app, {repositories}) {
  app.get(
    '/health',
    {
      logLevel: 'warn',
      schema: {
        summary: 'Check that the server can reach its database',
        response: {200: z.object({status: z.literal('ok')})},
      },
    },
    async () => {
      await repositories.checkConnection();
      return {status: 'ok'};
    },
  );

  app.get(
    '/openapi.json',
    {
      schema: {
        summary: 'Read this document',
        response: {200: z.looseObject({})},
      },
    },
    async () => app.swagger(),
  );
}
