// The route pattern replaces the URL, whose query can hold text that a user shared.
function serializeRequest(request) {
  return {method: request.method, route: request.routeOptions.url};
}

// Lists properties explicitly: pg attaches row values and its client to errors.
function serializeError(error) {
  return {
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack,
    cause: error.cause && serializeError(error.cause),
  };
}

export function createLoggerOptions(level) {
  return {level, serializers: {req: serializeRequest, err: serializeError}};
}
