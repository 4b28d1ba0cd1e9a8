const MAX_FILE_BYTES = 100 * 1024 * 1024;

// The preview's platform cloud: the files of each account, in memory.
export async function registerCloudRoutes(app) {
  const filesByAccount = new Map();

  function getFiles({account}) {
    if (!filesByAccount.has(account)) {
      filesByAccount.set(account, new Map());
    }
    return filesByAccount.get(account);
  }

  app.addContentTypeParser(
    'application/octet-stream',
    {parseAs: 'buffer', bodyLimit: MAX_FILE_BYTES},
    async (_request, body) => body,
  );

  app.get('/:account/files', async ({params}) =>
    Array.from(getFiles(params), ([path, bytes]) => ({
      path,
      size: bytes.length,
    })),
  );
  app.get('/:account/files/*', async ({params}, reply) => {
    return getFiles(params).get(params['*']) ?? reply.code(404).send();
  });
  app.put('/:account/files/*', async ({params, body}, reply) => {
    getFiles(params).set(params['*'], body);
    return reply.code(204).send();
  });
  app.delete('/:account/files/*', async ({params}, reply) => {
    getFiles(params).delete(params['*']);
    return reply.code(204).send();
  });
}
