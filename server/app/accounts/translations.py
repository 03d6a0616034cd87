"""Text of the password link mail and page, in each language of the app."""

from dataclasses import dataclass
from typing import Literal

from app.accounts.password_links import INVITATION_LIFETIME_DAYS, LINK_LIFETIME_HOURS
from app.accounts.passwords import MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH
from app.languages import Language

LinkPurpose = Literal["registration", "reset", "invitation"]


@dataclass(frozen=True)
class MailText:
    subject: str
    introduction: str
    action: str
    footnote: str


@dataclass(frozen=True)
class PageText:
    form_title: str
    email_label: str
    password_label: str
    password_hint: str
    show_password: str
    submit: str
    too_short: str
    too_long: str
    saved_title: str
    saved_message: str
    invalid_title: str
    invalid_message: str
    failure_title: str
    failure_message: str


MAIL_TEXTS: dict[tuple[Language, LinkPurpose], MailText] = {
    ("en", "registration"): MailText(
        subject="Create your Rodestein account",
        introduction="Choose a password to create your account, then open the app and sign in.",
        action="Choose a password",
        footnote=f"The link works once and expires after {LINK_LIFETIME_HOURS} hours. "
        "If you did not ask for it, you can ignore this e-mail.",
    ),
    ("en", "reset"): MailText(
        subject="Reset your Rodestein password",
        introduction="This address has a Rodestein account. If you have forgotten the password, "
        "choose a new one. That signs you out on all phones.",
        action="Choose a new password",
        footnote=f"The link works once and expires after {LINK_LIFETIME_HOURS} hours. "
        "If you do not use it, your password stays the same.",
    ),
    ("en", "invitation"): MailText(
        subject="You are invited to Rodestein",
        introduction="{organization} has given you a license for Rodestein, the app that shows "
        "your road reference. Choose a password, then install the app and sign in.",
        action="Choose a password",
        footnote=f"The link works once and expires after {INVITATION_LIFETIME_DAYS} days. "
        "After that, tap Create account in the app to get a new one.",
    ),
    ("nb", "registration"): MailText(
        subject="Opprett Rodestein-kontoen din",
        introduction="Velg et passord for å opprette kontoen, og logg deretter inn i appen.",
        action="Velg passord",
        footnote=f"Lenken kan brukes én gang og utløper etter {LINK_LIFETIME_HOURS} timer. "
        "Har du ikke bedt om den, kan du se bort fra denne e-posten.",
    ),
    ("nb", "reset"): MailText(
        subject="Tilbakestill Rodestein-passordet ditt",
        introduction="Denne adressen har en Rodestein-konto. Har du glemt passordet, kan du "
        "velge et nytt. Da blir du logget ut på alle telefoner.",
        action="Velg nytt passord",
        footnote=f"Lenken kan brukes én gang og utløper etter {LINK_LIFETIME_HOURS} timer. "
        "Bruker du den ikke, beholder du passordet du har.",
    ),
    ("nb", "invitation"): MailText(
        subject="Du er invitert til Rodestein",
        introduction="{organization} har gitt deg lisens til Rodestein, appen som viser "
        "vegsystemreferansen der du er. Velg et passord, installer appen og logg inn.",
        action="Velg passord",
        footnote=f"Lenken kan brukes én gang og utløper etter {INVITATION_LIFETIME_DAYS} dager. "
        "Etter det får du en ny ved å trykke på Opprett konto i appen.",
    ),
}

PAGE_TEXTS: dict[Language, PageText] = {
    "en": PageText(
        form_title="Choose a password",
        email_label="E-mail",
        password_label="New password",
        password_hint=f"At least {MIN_PASSWORD_LENGTH} characters.",
        show_password="Show password",
        submit="Save password",
        too_short=f"The password is too short. Use at least {MIN_PASSWORD_LENGTH} characters.",
        too_long=f"The password is too long. Use at most {MAX_PASSWORD_BYTES} characters; "
        "æ, ø and å count as two.",
        saved_title="Password saved",
        saved_message="Open the Rodestein app and sign in as",
        invalid_title="This link no longer works",
        invalid_message="It has been used or has expired. To get a new one, open the Rodestein "
        "app and tap Forgot password.",
        failure_title="Something went wrong on our side",
        failure_message="Wait a few minutes, then open the link in the e-mail again.",
    ),
    "nb": PageText(
        form_title="Velg passord",
        email_label="E-post",
        password_label="Nytt passord",
        password_hint=f"Minst {MIN_PASSWORD_LENGTH} tegn.",
        show_password="Vis passord",
        submit="Lagre passord",
        too_short=f"Passordet er for kort. Bruk minst {MIN_PASSWORD_LENGTH} tegn.",
        too_long=f"Passordet er for langt. Bruk høyst {MAX_PASSWORD_BYTES} tegn; "
        "æ, ø og å teller som to.",
        saved_title="Passordet er lagret",
        saved_message="Åpne Rodestein-appen og logg inn som",
        invalid_title="Lenken virker ikke lenger",
        invalid_message="Den er brukt eller har utløpt. Åpne Rodestein-appen og trykk på "
        "Glemt passord for å få en ny.",
        failure_title="Noe gikk galt hos oss",
        failure_message="Vent noen minutter, og åpne lenken i e-posten på nytt.",
    ),
}
