import pytest

from tests.support.mail import run_queued_tasks, serve_mailbox
from tests.support.pages import Browser


@pytest.fixture
async def mailbox():
    async with serve_mailbox() as mailbox:
        yield mailbox


@pytest.fixture
def settings(settings, mailbox):
    changes = {
        "password_hash_rounds": 4,
        "smtp_host": "127.0.0.1",
        "smtp_port": mailbox.port,
        "smtp_security": "none",
    }
    return settings.model_copy(update=changes)


@pytest.fixture
def browser(app):
    return Browser(app)


@pytest.fixture
async def account(app):
    """A signed-in patron who registered as Sam, with EMAIL and PASSWORD."""
    browser = Browser(app)
    return await browser.finish_sign_in(await browser.register())


@pytest.fixture
async def code_page(account, browser, resources):
    """The page that asks for the reset code, which is in `mailbox` by then."""
    page = await browser.request_reset()
    await run_queued_tasks(resources)
    return page


@pytest.fixture
async def password_page(code_page, browser, mailbox):
    """The page that asks for the new password."""
    return await browser.submit_form(code_page, code=mailbox.read_latest_code())
