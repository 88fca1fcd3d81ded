import {createServer} from 'node:http';
import {buffer as readBody} from 'node:stream/consumers';
import {uploadFile} from '../../src/api/upload';
import {createFakeServices} from '../../test/fake_services';

const MEBIBYTE = 2 ** 20;
const CONTENT = Buffer.alloc(5 * MEBIBYTE);

let server;
let requests;

/** Starts a tus server that already holds `offset` bytes, or that answers every request with `failure`. */
async function startServer({offset = 0, failure = null}) {
  requests = [];
  server = createServer(async (request, response) => {
    const body = await readBody(request);
    requests.push([request.method, body.length]);
    offset += body.length;
    if (failure) {
      response
        .writeHead(failure.status, {'Content-Type': 'application/json'})
        .end(JSON.stringify(failure));
    } else {
      response
        .writeHead(204, {
          Location: '/uploads/media-1',
          'Upload-Offset': offset,
          'Upload-Length': CONTENT.length,
        })
        .end();
    }
  });
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
}

function uploadContent(options) {
  const services = createFakeServices({
    apiUrl: `http://127.0.0.1:${server.address().port}`,
  });
  services.files.contents.set('meeting.aac', CONTENT);
  return uploadFile(services, {
    file: {fileName: 'meeting.aac', fileType: 'aac', sizeBytes: CONTENT.length},
    signal: new AbortController().signal,
    onCreate: () => {},
    ...options,
  });
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('a new upload reports its media key', async () => {
  await startServer({});
  const onCreate = jest.fn();

  await uploadContent({onCreate});

  expect(onCreate).toHaveBeenCalledWith('media-1');
});

test("a known upload resumes from the server's offset in 2 MiB chunks", async () => {
  await startServer({offset: 2 * MEBIBYTE});

  await uploadContent({mediaKey: 'media-1'});

  expect(requests).toEqual([
    ['HEAD', 0],
    ['PATCH', 2 * MEBIBYTE],
    ['PATCH', MEBIBYTE],
  ]);
});

test('a server error does not restart the upload from zero', async () => {
  await startServer({failure: {status: 503}});

  await expect(uploadContent({mediaKey: 'media-1'})).rejects.toMatchObject({
    status: 503,
  });

  expect(requests).toEqual([['HEAD', 0]]);
});

test("a refusal carries the server's code", async () => {
  await startServer({failure: {status: 402, code: 'quota_exceeded'}});

  await expect(uploadContent()).rejects.toMatchObject({
    code: 'quota_exceeded',
    status: 402,
  });
});
