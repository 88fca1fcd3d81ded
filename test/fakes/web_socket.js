/** Returns a WebSocket class whose `instances` a test drives as the server. */
export function createFakeWebSocketClass() {
  return class FakeWebSocket {
    static instances = [];

    sentMessages = [];
    isClosed = false;

    constructor(url) {
      this.url = url;
      FakeWebSocket.instances.push(this);
    }

    send(data) {
      this.sentMessages.push(JSON.parse(data));
    }

    close(code = 1000) {
      this.isClosed = true;
      this.onclose?.({code});
    }

    emitOpen() {
      this.onopen?.();
    }

    emitMessage(message) {
      this.onmessage?.({data: JSON.stringify(message)});
    }
  };
}
