from pydantic import Field

from jukepin.schemas import ApiModel


class TokenRequest(ApiModel):
    code: str = Field(min_length=1, max_length=128)
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")


class TokenResponse(ApiModel):
    token: str
