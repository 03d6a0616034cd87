import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid

from email_validator import validate_email

from app.settings import Settings

SMTP_TIMEOUT_SECONDS = 20


def create_message(
    settings: Settings,
    *,
    recipient: str,
    subject: str,
    text: str,
    html: str | None = None,
    reply_to: str | None = None,
) -> EmailMessage:
    """Free text from users belongs in `text` and `html` only, where it cannot become a header."""
    sender = _encode_address(settings.mail_from)
    message = EmailMessage()
    message["From"] = formataddr(("Rodestein", sender))
    message["To"] = _encode_address(recipient)
    if reply_to is not None:
        message["Reply-To"] = _encode_address(reply_to)
    message["Subject"] = subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(text, cte="quoted-printable")
    if html is not None:
        message.add_alternative(html, subtype="html", cte="quoted-printable")
    return message


def _encode_address(address: str) -> str:
    """Converts a domain with æ, ø or å to its IDNA form, which every SMTP server accepts."""
    parts = validate_email(address, check_deliverability=False)
    return f"{parts.local_part}@{parts.ascii_domain}"


def send_smtp_mail(settings: Settings, message: EmailMessage) -> None:
    """Raises OSError, the base class of smtplib's errors, if `message` is not accepted."""
    with _connect_smtp(settings) as connection:
        if settings.smtp_security == "starttls":
            connection.starttls(context=ssl.create_default_context())
        if settings.smtp_username is not None:
            connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        connection.send_message(message)


def _connect_smtp(settings: Settings) -> smtplib.SMTP:
    if settings.smtp_security == "tls":
        return smtplib.SMTP_SSL(
            settings.smtp_host,
            settings.smtp_port,
            timeout=SMTP_TIMEOUT_SECONDS,
            context=ssl.create_default_context(),
        )
    return smtplib.SMTP(settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS)
