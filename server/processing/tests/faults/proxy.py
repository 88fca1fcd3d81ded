import math
import select
import socket
import threading
from contextlib import suppress
from socketserver import ThreadingTCPServer

from evaluation.cluster import HOST


class TcpProxy(ThreadingTCPServer):
    """Relays to `upstream_address`, which is a (host, port) pair or the path of a Unix socket."""

    daemon_threads = True

    def __init__(self, upstream_address, *, request_byte_limit=math.inf, drops_responses=False):
        super().__init__((HOST, 0), None)
        self.port = self.server_address[1]
        self.upstream_address = upstream_address
        self.remaining_byte_count = request_byte_limit
        self.drops_responses = drops_responses
        self.client_sockets = []
        threading.Thread(target=self.serve_forever, args=[0.05], daemon=True).start()

    def server_close(self):
        self.shutdown()
        self.drop_connections()
        super().server_close()

    def drop_connections(self):
        for client_socket in list(self.client_sockets):
            with suppress(OSError):
                client_socket.shutdown(socket.SHUT_RDWR)

    def finish_request(self, request, client_address):
        self.client_sockets.append(request)
        request.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, True)
        with suppress(OSError), self.connect_upstream() as upstream_socket:
            while self.relay_data(request, upstream_socket):
                pass

    def connect_upstream(self):
        if isinstance(self.upstream_address, tuple):
            return socket.create_connection(self.upstream_address)
        unix_socket = socket.socket(socket.AF_UNIX)
        unix_socket.connect(self.upstream_address)
        return unix_socket

    def relay_data(self, client_socket, upstream_socket):
        """Returns whether the connection stays open."""
        [source, *_], _, _ = select.select([client_socket, upstream_socket], [], [])
        data = source.recv(65536)
        if source is client_socket:
            self.remaining_byte_count -= len(data)
        if not data or self.remaining_byte_count < 0 or (self.drops_responses and source is upstream_socket):
            return False
        (upstream_socket if source is client_socket else client_socket).sendall(data)
        return True
