"""The hosted pages and the app show these messages to patrons as they are."""

from jukepin.errors import ApiError


class EmailTakenError(ApiError):
    status_code = 409
    code = "email_taken"
    message = "This e-mail already has an account. Sign in instead."


class InvalidCredentialsError(ApiError):
    status_code = 400
    code = "invalid_credentials"
    message = "That e-mail and password don’t match. Check both and try again."


class InvalidAuthorizationCodeError(ApiError):
    status_code = 400
    code = "invalid_authorization_code"
    message = "This sign-in has expired. Please sign in again."


class InvalidResetCodeError(ApiError):
    status_code = 400
    code = "invalid_reset_code"
    message = "That code is wrong, used or expired. Check the latest e-mail from us."
