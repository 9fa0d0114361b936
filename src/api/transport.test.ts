import { once } from 'node:events';
import { createServer } from 'node:http';
import { NetworkError } from './errors';
import { createTransport } from './transport';

async function postWalkThroughProxy(status, contentType, body) {
  const proxy = createServer((_request, response) =>
    response.writeHead(status, { 'content-type': contentType, connection: 'close' }).end(body),
  ).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  const sendRequest = createTransport(`http://127.0.0.1:${proxy.address().port}`, () => {});
  return sendRequest({ method: 'post', pathTemplate: '/walks', body: {} }).finally(() =>
    proxy.close(),
  );
}

// The upload queue deletes an item after a success, and stops retrying it after a refusal.
it.each([
  ['a Wi-Fi sign-in page', 200, 'text/html', '<html>Accept our terms</html>'],
  ['an empty 200', 200, 'text/plain', ''],
  ['truncated JSON', 201, 'application/json', '{"id":"'],
  ['a proxy’s 413', 413, 'text/html', '<html>Too large</html>'],
  ['a proxy’s 502', 502, 'text/html', '<html>Bad gateway</html>'],
  ['a gateway’s JSON error', 401, 'application/json', '{"code":401,"message":"Denied"}'],
])('treats %s as no answer from the API', async (_name, status, contentType, body) => {
  await expect(postWalkThroughProxy(status, contentType, body)).rejects.toThrow(NetworkError);
});
