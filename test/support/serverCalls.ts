/** Calls a deployed function in the test's own process, as Firebase would for a signed-in user. */
export const callOn = (callable, uid, action, input) =>
  callable.run({
    data: {action, input},
    auth: uid && {uid, token: {auth_time: Math.ceil(Date.now() / 1000)}},
    rawRequest: {get: () => undefined},
  });

/** Posts to a deployed webhook in the same way, and gives its status and its body. */
export const postTo = (handler, {body, headers}) =>
  new Promise(resolve => {
    const response = {
      sendStatus: status => resolve({status}),
      status: status => ({json: json => resolve({status, json})}),
    };
    handler({rawBody: Buffer.from(body), headers}, response);
  });
