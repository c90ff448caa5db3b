import socket

import pytest

from jukepin.mail.sender import PermanentMailError, TransientMailError
from tests.support.mail import run_queued_tasks
from tests.support.pages import EMAIL


async def test_the_mail_goes_to_the_account_alone(code_page, mailbox):
    assert mailbox.recipients == [EMAIL]


async def test_the_text_and_the_html_hold_the_same_code(code_page, mailbox):
    html = mailbox.messages[0].get_body("html").get_content()

    assert f">{mailbox.read_latest_code()}<" in html


async def test_the_html_shows_the_attached_mark(code_page, mailbox):
    html, image = mailbox.messages[0].get_body("related").iter_parts()

    assert f'src="cid:{image["Content-ID"].strip("<>")}"' in html.get_content()


async def test_an_unknown_address_gets_no_mail(browser, resources, mailbox):
    await browser.request_reset("nobody@example.com")

    results = await run_queued_tasks(resources)

    assert ([result.state for result in results], mailbox.attempt_count) == (["SUCCESS"], 0)


async def test_an_address_in_another_script_gets_its_mail(browser, resources, mailbox):
    await browser.register(email="美咲@example.com")
    await browser.request_reset("美咲@example.com")

    await run_queued_tasks(resources)

    assert mailbox.recipients == ["美咲@example.com"]


async def test_a_code_delivered_after_temporary_refusals_works(
    account, browser, resources, mailbox
):
    mailbox.refusals = ["451 Try again later"] * 2
    page = await browser.request_reset()

    await run_queued_tasks(resources)

    assert mailbox.attempt_count == 3
    assert (await browser.submit_form(page, code=mailbox.read_latest_code())).status_code == 200


async def test_delivery_stops_after_eight_attempts(account, browser, resources, mailbox):
    mailbox.refusals = ["451 Try again later"] * 20
    await browser.request_reset()

    await run_queued_tasks(resources)

    assert mailbox.attempt_count == 8


async def test_a_permanent_refusal_is_not_retried(account, browser, resources, mailbox):
    mailbox.refusals = ["550 No such user"]
    await browser.request_reset()

    await run_queued_tasks(resources)

    assert (mailbox.attempt_count, mailbox.messages) == (1, [])


async def test_a_logged_failure_omits_the_address(account, browser, resources, mailbox):
    mailbox.refusals = [f"550 <{EMAIL}> is unknown"]
    await browser.request_reset()

    [result] = await run_queued_tasks(resources)

    assert "The SMTP server answered 550" in result.traceback
    assert EMAIL not in result.traceback


async def test_an_unreachable_server_is_a_transient_failure(account, browser, resources, settings):
    await browser.request_reset()
    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))
        settings.smtp_port = unlistening_socket.getsockname()[1]

        [result] = await run_queued_tasks(resources)

    with pytest.raises(TransientMailError):
        result.get()


async def test_no_mail_is_sent_in_clear_text_when_starttls_is_required(
    account, browser, resources, settings, mailbox
):
    settings.smtp_security = "starttls"
    await browser.request_reset()

    [result] = await run_queued_tasks(resources)

    assert isinstance(result.result, PermanentMailError)
    assert mailbox.messages == []


async def test_a_replaced_request_sends_no_mail(account, browser, resources, mailbox, clock):
    await browser.request_reset()
    clock.shift(31)
    await browser.request_reset()

    results = await run_queued_tasks(resources)

    assert (len(results), len(mailbox.messages)) == (2, 1)


async def test_a_request_that_expired_in_the_broker_sends_no_mail(
    account, browser, resources, mailbox, clock
):
    await browser.request_reset()
    clock.shift(15 * 60 + 1)

    await run_queued_tasks(resources)

    assert mailbox.messages == []
