import {connectEventSocket} from '../../src/api/event_socket';
import {createFakeServices} from '../../test/fake_services';

function connectSocket() {
  const services = createFakeServices();
  const credentials = {getSocketMessage: () => ({token: 'secret'})};
  const closeSocket = connectEventSocket(services, {
    credentials,
    onEvent: () => {},
  });
  return {sockets: services.WebSocket.instances, closeSocket};
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('the token is the first message and is not in the URL', () => {
  const {sockets} = connectSocket();

  sockets[0].emitOpen();

  expect(sockets[0]).toMatchObject({
    url: 'ws://api.test/events',
    sentMessages: [{token: 'secret'}],
  });
});

test('a dropped socket reconnects', () => {
  const {sockets} = connectSocket();

  sockets[0].close(1006);
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(2);
});

test('a socket closed by the app stays closed', () => {
  const {sockets, closeSocket} = connectSocket();

  closeSocket();
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});
