import {drawSlideSvg} from './slides/slide_svg.js';

export async function registerThumbnailRoutes(app) {
  app.get('/:videoId', (request, reply) =>
    reply.type('image/svg+xml').send(drawSlideSvg(request.params.videoId, 0)),
  );
}
