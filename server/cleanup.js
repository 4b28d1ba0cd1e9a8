import {purgeDeletedMedia} from './media/media_files.js';

const CLEANUP_INTERVAL_MS = 10 * 60 * 1000;
const UNATTACHED_MEDIA_LIFETIME_MS = 24 * 60 * 60 * 1000;

export async function deleteExpiredRecords(services, logger, now = new Date()) {
  const {media, sessions} = services.repositories;
  await sessions.deleteExpired(now);
  await media.deleteUnattached(new Date(now - UNATTACHED_MEDIA_LIFETIME_MS));
  await purgeDeletedMedia(services, logger);
}

// Every step is idempotent, so all processes can run the cleanup without coordination.
export function scheduleCleanup(app, services) {
  let timer;
  app.addHook('onListen', async () => {
    timer = setInterval(() => {
      deleteExpiredRecords(services, app.log).catch(error =>
        app.log.error({err: error}, 'cleanup failed'),
      );
    }, CLEANUP_INTERVAL_MS);
  });
  app.addHook('onClose', async () => clearInterval(timer));
}
