"""A minimal SMTP server on loopback, for tests of the real smtplib sender."""

import base64
import email
import email.policy
from contextlib import contextmanager
from socketserver import StreamRequestHandler, TCPServer
from threading import Thread


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        if self.server.is_down:
            return
        self.send_reply("220 localhost")
        for line in self.rfile:
            verb, _, argument = line.decode("ascii").strip().partition(" ")
            self.send_reply(self.execute_command(verb.upper(), argument))

    def execute_command(self, verb, argument):
        match verb:
            case "EHLO":
                return "250-localhost\r\n250 AUTH PLAIN"
            case "AUTH":
                self.server.credentials = base64.b64decode(argument.split()[1]).split(b"\0")[1:]
                return "235 Authenticated"
            case "RCPT":
                self.server.recipients.append(argument.partition(":")[2])
            case "DATA":
                self.send_reply("354 Continue")
                data = b"".join(iter(self.rfile.readline, b".\r\n")).decode("ascii")
                message = email.message_from_string(data, policy=email.policy.default)
                self.server.messages.append(message)
            case "QUIT":
                return "221 Closing"
        return "250 OK"

    def send_reply(self, text):
        self.wfile.write(f"{text}\r\n".encode())


class SmtpServer(TCPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.is_down = False
        self.credentials = None
        self.recipients = []
        self.messages = []


@contextmanager
def run_smtp_server():
    with SmtpServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
