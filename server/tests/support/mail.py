"""A real SMTP server on loopback, and a way to run the tasks that wait in the broker."""

import asyncio
import email.policy
import re
from contextlib import asynccontextmanager

from aiosmtpd.smtp import SMTP

from jukepin.worker import create_worker


class Mailbox:
    def __init__(self):
        self.port = None
        self.messages = []
        self.recipients = []
        self.attempt_count = 0
        self.refusals = []
        """The replies to the next RCPT commands; once they are used up, mail is accepted."""

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        self.attempt_count += 1
        if self.refusals:
            return self.refusals.pop(0)
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.recipients += envelope.rcpt_tos
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"

    def read_latest_code(self):
        text = self.messages[-1].get_body("plain").get_content()
        return re.search(r"\b\d{8}\b", text).group()


@asynccontextmanager
async def serve_mailbox():
    mailbox = Mailbox()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(mailbox, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", 0
    )
    mailbox.port = server.sockets[0].getsockname()[1]
    async with server:
        yield mailbox


async def run_queued_tasks(resources):
    """Run each task that the API has sent to Redis. Retries follow with no delay."""

    def run_tasks():
        worker = create_worker(resources.settings, resources.services)
        worker.loader.import_default_modules()
        results = []
        with worker.connection() as connection:
            queue = worker.amqp.default_queue.bind(connection)
            while message := queue.get(no_ack=True):
                _, arguments, _ = message.payload
                results.append(worker.tasks[message.headers["task"]].apply(kwargs=arguments))
        return results

    return await asyncio.to_thread(run_tasks)
