"""The rules of each form field, with the message that the page shows beside it."""

import unicodedata
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, BaseModel, ConfigDict

from jukepin.auth.password_reset import RESET_CODE_LENGTH

DISPLAY_NAME_MIN_LENGTH = 2
DISPLAY_NAME_MAX_LENGTH = 30
EMAIL_MAX_LENGTH = 254
PASSWORD_MIN_LENGTH = 8
PASSWORD_MAX_LENGTH = 128

INVALID_EMAIL_MESSAGE = "Enter an e-mail like name@example.com."

# Persian and Indic spelling and emoji sequences depend on these two invisible characters.
JOINERS = "\N{ZERO WIDTH NON-JOINER}\N{ZERO WIDTH JOINER}"


def remove_invisible_characters(text: str) -> str:
    """Drop control and format characters, direction overrides among them."""
    return "".join(
        character
        for character in text
        if character.isspace()
        or character in JOINERS
        or unicodedata.category(character) not in ("Cc", "Cf")
    )


def parse_display_name(value: str) -> str:
    words = unicodedata.normalize("NFC", remove_invisible_characters(value)).split()
    name = " ".join(words).strip(f" {JOINERS}")
    if not name:
        raise ValueError("Enter a display name.")
    if not DISPLAY_NAME_MIN_LENGTH <= len(name) <= DISPLAY_NAME_MAX_LENGTH:
        raise ValueError(f"Use {DISPLAY_NAME_MIN_LENGTH} to {DISPLAY_NAME_MAX_LENGTH} characters.")
    return name


def parse_email(value: str) -> str:
    """Return the form that is stored: lower case, with an ASCII domain where possible."""
    email = unicodedata.normalize("NFKC", remove_invisible_characters(value)).strip()
    if not email:
        raise ValueError("Enter your e-mail.")
    if len(email) > EMAIL_MAX_LENGTH:
        raise ValueError("This e-mail is too long.")
    # A mail header would decode an RFC 2047 encoded word into other characters, newlines included.
    if "=?" in email:
        raise ValueError(INVALID_EMAIL_MESSAGE)
    try:
        # `test_environment` skips the DNS lookup and admits the reserved .test domain.
        address = validate_email(email, test_environment=True)
    except EmailNotValidError:
        raise ValueError(INVALID_EMAIL_MESSAGE) from None
    return (address.ascii_email or address.normalized).lower()


def parse_current_password(value: str) -> str:
    if not value:
        raise ValueError("Enter your password.")
    if len(value) > PASSWORD_MAX_LENGTH:
        raise ValueError(f"Use at most {PASSWORD_MAX_LENGTH} characters.")
    return value


def parse_new_password(value: str) -> str:
    if len(value) < PASSWORD_MIN_LENGTH:
        raise ValueError(f"Use at least {PASSWORD_MIN_LENGTH} characters.")
    return parse_current_password(value)


def parse_reset_code(value: str) -> str:
    """Keep the digits, in whichever script the keyboard types them."""
    code = "".join(str(int(character)) for character in value if character.isdecimal())
    if len(code) != RESET_CODE_LENGTH:
        raise ValueError(f"Enter all {RESET_CODE_LENGTH} digits from the e-mail.")
    return code


DisplayName = Annotated[str, AfterValidator(parse_display_name)]
Email = Annotated[str, AfterValidator(parse_email)]
CurrentPassword = Annotated[str, AfterValidator(parse_current_password)]
NewPassword = Annotated[str, AfterValidator(parse_new_password)]
ResetCode = Annotated[str, AfterValidator(parse_reset_code)]


class Form(BaseModel):
    """Fields are in page order, since the first invalid one gets the focus."""

    model_config = ConfigDict(hide_input_in_errors=True)


class RegisterForm(Form):
    display_name: DisplayName
    email: Email
    password: NewPassword


class SignInForm(Form):
    email: Email
    password: CurrentPassword


class ResetRequestForm(Form):
    email: Email


class ResetCodeForm(Form):
    email: Email
    code: ResetCode


class NewPasswordForm(ResetCodeForm):
    password: NewPassword


class DeletionForm(Form):
    email: Email
    deletion_token: str
