function getRequestPath(request) {
  return request.url.split('?')[0];
}

function matchesRequest({method, path}, request) {
  return (
    (!method || method === request.method) &&
    (!path || getRequestPath(request).endsWith(path))
  );
}

// Records the requests of `app` and makes chosen ones fail. test/fake_server.js documents the controls.
export function addFaultInjection(app) {
  let faults = [];
  let requests = [];

  function takeFault(request) {
    const fault = faults.find(
      candidate => candidate.count > 0 && matchesRequest(candidate, request),
    );
    if (!fault) {
      return null;
    }
    if (fault.skipCount > 0) {
      fault.skipCount -= 1;
      return null;
    }
    fault.count -= 1;
    return fault;
  }

  app.decorateRequest('fault', null);

  app.addHook('onRequest', (request, reply, done) => {
    requests.push({
      method: request.method,
      path: getRequestPath(request),
      query: {...request.query},
    });
    request.fault = takeFault(request);
    const {mode, status, code} = request.fault ?? {};
    if (mode === 'status') {
      reply.status(status).send({code, message: 'Injected fault'});
    } else if (mode === 'disconnect') {
      request.socket.destroy();
    } else if (mode !== 'timeout') {
      done();
    }
  });

  app.addHook('onSend', async request => {
    if (request.fault?.mode === 'lost_response') {
      request.socket.destroy();
    }
  });

  return {
    failRequests(fault) {
      faults.push({
        mode: 'status',
        status: 500,
        code: 'server_error',
        skipCount: 0,
        count: Infinity,
        ...fault,
      });
    },
    clearFailures() {
      faults = [];
    },
    getRequests() {
      return requests;
    },
    clearRequests() {
      requests = [];
    },
  };
}
