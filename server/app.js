import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import {addAccessControl} from './auth/access_control.js';
import {scheduleCleanup} from './cleanup.js';
import {handleError, handleUnknownRoute} from './error_handler.js';
import {getRateLimitAddress} from './rate_limits.js';
import {addAccountRoutes} from './routes/account.js';
import {addAuthRoutes} from './routes/auth.js';
import {addClassroomRoutes} from './routes/classrooms.js';
import {addLectureRoutes} from './routes/lectures.js';
import {addMediaRoutes} from './routes/media.js';
import {addMemberRoutes} from './routes/members.js';
import {addModerationRoutes} from './routes/moderation.js';
import {addPostRoutes} from './routes/posts.js';
import {addSystemRoutes} from './routes/system.js';
import {errorSchema} from './schemas/shared.js';

const MAX_JSON_BODY_BYTES = 64 * 1024;
// Long enough for a 10 MB upload at 150 kbit/s.
const REQUEST_TIMEOUT_MS = 10 * 60 * 1000;

const OPENAPI_DOCUMENT = {
  openapi: '3.1.0',
  info: {title: 'Scrawlback API', version: '1.0.0'},
  components: {
    securitySchemes: {
      accessToken: {type: 'http', scheme: 'bearer', bearerFormat: 'JWT'},
    },
  },
};

// The API serves no pages: a response may load nothing, and the headers for pages are omitted.
const HELMET_OPTIONS = {
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {defaultSrc: ["'none'"]},
  },
};

// `services` is {repositories, mediaStorage, lectureProvider, tokenService, rateLimiters}.
// Returns a Fastify instance that is not yet listening.
export function buildApp(services, fastifyOptions = {}) {
  const app = Fastify({
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    // Requests that arrive on an open connection during shutdown are still served.
    return503OnClosing: false,
    ...fastifyOptions,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  app.decorateRequest('rateLimitAddress', {
    getter() {
      return getRateLimitAddress(this.ip);
    },
  });
  app.addHook('onRoute', route => {
    route.schema.response = {...route.schema.response, default: errorSchema};
  });

  app.register(helmet, HELMET_OPTIONS);
  app.register(swagger, {
    openapi: OPENAPI_DOCUMENT,
    transform: jsonSchemaTransform,
  });

  app.register(addSystemRoutes, services);
  app.register(addLectureRoutes, services);
  app.register(addAuthRoutes, services);
  app.register(async authenticatedApp => {
    addAccessControl(authenticatedApp, services);
    authenticatedApp.register(addAccountRoutes, services);
    authenticatedApp.register(addClassroomRoutes, services);
    authenticatedApp.register(addMemberRoutes, services);
    authenticatedApp.register(addPostRoutes, services);
    authenticatedApp.register(addModerationRoutes, services);
    authenticatedApp.register(addMediaRoutes, services);
  });

  scheduleCleanup(app, services);
  return app;
}
