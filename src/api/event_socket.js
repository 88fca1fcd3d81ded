const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30000;

/**
 * Keeps a WebSocket to the server's events open, and returns a function that closes it.
 * Delivery is at most once, so the listener refetches on each `ready` event. A closed socket is
 * reported as `{type: 'closed'}`.
 */
export function connectEventSocket(
  {apiUrl, WebSocket},
  {credentials, onEvent},
) {
  let socket;
  let reconnectTimeoutId;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function openSocket() {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    // A token in the URL would be written to access logs.
    socket.onopen = () =>
      socket.send(JSON.stringify(credentials.getSocketMessage()));
    socket.onmessage = message => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      onEvent(JSON.parse(message.data));
    };
    socket.onclose = () => {
      reconnectTimeoutId = setTimeout(openSocket, reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
      onEvent({type: 'closed'});
    };
  }

  openSocket();

  return function closeSocket() {
    clearTimeout(reconnectTimeoutId);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
