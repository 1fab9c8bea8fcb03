"""An SMTP server on loopback that records mail."""

import email
import email.policy
import socket

from aiosmtpd.controller import Controller


class SmtpServer:
    def __init__(self, **smtp_options):
        self.messages = []
        self.is_available = True
        with socket.create_server(("127.0.0.1", 0)) as listener:
            port = listener.getsockname()[1]
        self.settings = {
            "mail_server": "127.0.0.1",
            "mail_port": port,
            "mail_default_sender": "inbox@example.org",
        }
        self._controller = Controller(self, "127.0.0.1", port, **smtp_options)
        self._controller.start()

    def stop(self):
        self._controller.stop()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if not self.is_available:
            return "451 Try again later"
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"
