// Usage: start_server.js PORT
import {startReleasePreview} from './release_preview.js';

const port = Number(process.argv[2]);
await startReleasePreview(port, {
  DATABASE_URL: process.env.DATABASE_URL,
  // Answers 404, so that no journey contacts an outside host.
  OEMBED_URL: `http://localhost:${port}/oembed`,
});
