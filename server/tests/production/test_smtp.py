import asyncio
import socket
import traceback
from dataclasses import replace

import aiosmtplib
import pytest
from aiosmtpd.smtp import AuthResult

from amical.core.adapters import Mail, MailAttachment
from amical.core.settings import ProductionSettings
from amical.mail.smtp import MailDeliveryError, SmtpMailSender

MAIL = Mail("karim@example.org", "Vérifiez votre e-mail", "Déjà prêt", "<p>Déjà prêt</p>")


def send_mail(mail=MAIL, timeout_seconds=20, **settings):
    asyncio.run(SmtpMailSender(ProductionSettings(**settings), timeout_seconds).send(mail))


def test_mail_has_sender_recipient_and_subject(smtp_server):
    send_mail()

    [message] = smtp_server.messages
    assert message["From"] == "Amical <no-reply@example.org>"
    assert (message["To"], message["Subject"]) == (MAIL.to, MAIL.subject)


def test_mail_has_text_and_html_parts(smtp_server):
    send_mail()

    parts = smtp_server.messages[0].iter_parts()
    assert [part.get_content().strip() for part in parts] == [MAIL.text, MAIL.html]


def test_attachment_is_delivered(smtp_server):
    send_mail(replace(MAIL, attachments=(MailAttachment("data.json", "application/json", b"{}"),)))

    [attachment] = smtp_server.messages[0].iter_attachments()
    assert (attachment.get_filename(), attachment.get_content()) == ("data.json", b"{}")


def test_encoded_word_in_subject_adds_no_header(smtp_server):
    send_mail(replace(MAIL, subject="FC =?utf-8?q?=0D=0AX-Extra:_1?= vous défie"))

    assert "X-Extra" not in smtp_server.messages[0]


def test_credentials_are_sent_after_starttls(smtp_server, tls_context):
    def authenticate_client(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=credentials == (b"amical", b"smtp-password"))

    smtp_server.start(
        tls_context=tls_context, auth_required=True, authenticator=authenticate_client
    )

    send_mail(smtp_username="amical", smtp_password="smtp-password")

    assert len(smtp_server.messages) == 1


def test_implicit_tls_is_supported(smtp_server, tls_context):
    smtp_server.start(ssl_context=tls_context)

    send_mail(smtp_security="tls")

    assert len(smtp_server.messages) == 1


def test_server_without_starttls_is_refused_by_default(smtp_server):
    smtp_server.start()

    with pytest.raises(aiosmtplib.SMTPException, match="STARTTLS"):
        send_mail()


def test_plaintext_is_used_when_configured(smtp_server):
    smtp_server.start()

    send_mail(smtp_security="none")

    assert len(smtp_server.messages) == 1


def test_untrusted_certificate_is_refused(monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(OSError, match="CERTIFICATE_VERIFY_FAILED"):
        send_mail()


def test_unresponsive_server_times_out():
    with socket.create_server(("127.0.0.1", 0)) as server, pytest.raises(TimeoutError):
        send_mail(smtp_port=server.getsockname()[1], timeout_seconds=0.05)


def test_permanent_refusal_is_logged_without_address(smtp_server, caplog):
    smtp_server.recipient_reply = f"550 <{MAIL.to}> is unknown"

    send_mail()

    assert caplog.messages == ["Mail discarded: recipient refused with SMTP code 550"]


@pytest.mark.parametrize("code", [450, 554])
def test_other_refusal_is_raised_without_address(smtp_server, code):
    smtp_server.recipient_reply = f"{code} <{MAIL.to}> is refused"

    with pytest.raises(MailDeliveryError) as raised:
        send_mail()

    assert MAIL.to not in "".join(traceback.format_exception(raised.value))
