import {createApi} from '../../src/api/AfterwordApi';
import {createFakeServices} from '../../test/fake_services';

const createResponse = (status, body) =>
  new Response(JSON.stringify(body), {status});

async function createTestApi(handleRequest) {
  const fetch = jest.fn(async request => handleRequest(request));
  const api = createApi(createFakeServices({fetch}));
  await api.credentials.loadSecrets();
  return {api, fetch};
}

test('a guest sends the device id', async () => {
  const {api, fetch} = await createTestApi(() => createResponse(200, {}));

  await api.getAccount();

  expect(fetch.mock.lastCall[0].headers.get('X-Device-Id')).toHaveLength(36);
});

test("an error carries the server's code and status", async () => {
  const {api} = await createTestApi(() =>
    createResponse(402, {code: 'quota_exceeded', detail: 'runs_used=3'}),
  );

  await expect(api.getAccount()).rejects.toMatchObject({
    code: 'quota_exceeded',
    status: 402,
  });
});

test("a proxy's 404 page is not taken for a missing record", async () => {
  const {api} = await createTestApi(
    () => new Response('<html>', {status: 404}),
  );

  await expect(api.getAccount()).rejects.toMatchObject({
    code: 'server_unreachable',
    status: null,
  });
});

test('concurrent requests with an expired token share one refresh', async () => {
  const {api, fetch} = await createTestApi(request => {
    if (request.url.endsWith('/auth/refresh')) {
      return createResponse(200, {accessToken: 'new', refreshToken: 'refresh'});
    }
    const isTokenValid = request.headers.get('Authorization') === 'Bearer new';
    return isTokenValid
      ? createResponse(200, {})
      : createResponse(401, {code: 'unauthorized'});
  });
  await api.credentials.saveTokens({
    accessToken: 'expired',
    refreshToken: 'refresh',
  });

  await Promise.all([api.getAccount(), api.getLanguages()]);

  expect(
    fetch.mock.calls.filter(([request]) =>
      request.url.endsWith('/auth/refresh'),
    ),
  ).toHaveLength(1);
});
