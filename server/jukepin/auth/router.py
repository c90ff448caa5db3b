from fastapi import APIRouter

from jukepin.auth.authorization_codes import exchange_authorization_code
from jukepin.auth.errors import InvalidAuthorizationCodeError
from jukepin.auth.schemas import TokenRequest, TokenResponse
from jukepin.errors import MalformedBodyError, describe_errors
from jukepin.resources import ResourcesDep

router = APIRouter(tags=["accounts"])


@router.post(
    "/auth/token", responses=describe_errors(InvalidAuthorizationCodeError, MalformedBodyError)
)
async def create_token(body: TokenRequest, resources: ResourcesDep) -> TokenResponse:
    """Exchange the one-time code from a hosted page for a session token."""
    token = await exchange_authorization_code(
        resources, code=body.code, code_verifier=body.code_verifier
    )
    return TokenResponse(token=token)
