"""The production `MailSender`."""

import logging
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid

import aiosmtplib

from amical.core.adapters import Mail
from amical.core.settings import ProductionSettings, SmtpSecurity

logger = logging.getLogger(__name__)

# The replies to RCPT TO that reject the address. Other 5xx replies, such as 530 (authentication
# required) and 554 (relay denied), end once the operator corrects the settings.
PERMANENT_REFUSAL_CODES = {501, 550, 551, 552, 553, 556}


class MailDeliveryError(Exception):
    """A failure that a later attempt can overcome."""


@dataclass(frozen=True)
class SmtpMailSender:
    settings: ProductionSettings
    timeout_seconds: float = 20

    async def send(self, mail: Mail) -> None:
        """Send `mail`, or discard it if its recipient is refused permanently."""
        settings = self.settings
        try:
            await aiosmtplib.send(
                _build_message(mail, settings.mail_from),
                recipients=[mail.to],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value(),
                use_tls=settings.smtp_security is SmtpSecurity.TLS,
                start_tls=settings.smtp_security is SmtpSecurity.STARTTLS,
                timeout=self.timeout_seconds,
            )
        # Only the code of a reply is kept, because its text can quote the address or a link.
        except aiosmtplib.SMTPRecipientsRefused as error:
            code = error.recipients[0].code
            if code not in PERMANENT_REFUSAL_CODES:
                raise MailDeliveryError(f"Recipient refused with SMTP code {code}") from None
            logger.warning("Mail discarded: recipient refused with SMTP code %d", code)
        except aiosmtplib.SMTPResponseException as error:
            raise MailDeliveryError(f"{type(error).__name__}: SMTP code {error.code}") from None


def _build_message(mail: Mail, sender_address: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = formataddr(("Amical", sender_address))
    message["To"] = mail.to
    # A subject can hold a club's name, where `=?` would start an RFC 2047 encoded word.
    message["Subject"] = mail.subject.replace("=?", "= ?")
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail.text)
    message.add_alternative(mail.html, subtype="html")
    for attachment in mail.attachments:
        main_type, subtype = attachment.media_type.split("/")
        message.add_attachment(
            attachment.content, maintype=main_type, subtype=subtype, filename=attachment.filename
        )
    return message
