"""gunicorn settings. PORT, WEB_CONCURRENCY and command-line options override them."""

import os

workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))
threads = 8
keepalive = 5
# An access log would record search terms and client addresses.
accesslog = None
control_socket_disable = True
