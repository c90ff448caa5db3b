"""Builds the real receipt verifiers, and looks up the injected ones."""

from collections.abc import Mapping
from pathlib import Path

from cryptography.x509 import load_der_x509_certificate
from pydantic_settings import SettingsError

from jukepin.credits.app_store import AppStoreVerifier
from jukepin.credits.errors import StoreUnavailableError, UnknownBillingProviderError
from jukepin.credits.play_store import PlayStoreVerifier
from jukepin.credits.receipts import APP_STORE, PLAY_STORE, ReceiptVerifier
from jukepin.settings import Settings

APPLICATION_ID = "app.jukepin"


def create_receipt_verifiers(settings: Settings) -> dict[str, ReceiptVerifier]:
    """Create a verifier for each configured store. Raises SettingsError for unusable settings."""
    verifiers: dict[str, ReceiptVerifier] = {}
    if settings.app_store_app_id or settings.app_store_root_certificate_file:
        verifiers[APP_STORE] = create_app_store_verifier(settings)
    if settings.play_store_service_account_file:
        verifiers[PLAY_STORE] = create_play_store_verifier(settings.play_store_service_account_file)
    return verifiers


def create_app_store_verifier(settings: Settings) -> AppStoreVerifier:
    if not (settings.app_store_app_id and settings.app_store_root_certificate_file):
        raise SettingsError("Set both APP_STORE_APP_ID and APP_STORE_ROOT_CERTIFICATE_FILE")

    # Checked at startup, since the library would report it as an invalid receipt.
    root_certificate_der = settings.app_store_root_certificate_file.read_bytes()
    try:
        load_der_x509_certificate(root_certificate_der)
    except ValueError as error:
        raise SettingsError("APP_STORE_ROOT_CERTIFICATE_FILE is not a DER certificate") from error

    return AppStoreVerifier(
        root_certificate_der=root_certificate_der,
        bundle_id=APPLICATION_ID,
        app_apple_id=settings.app_store_app_id,
    )


def create_play_store_verifier(service_account_file: Path) -> PlayStoreVerifier:
    try:
        return PlayStoreVerifier(
            service_account_file=service_account_file, package_name=APPLICATION_ID
        )
    except ValueError as error:
        raise SettingsError(
            "PLAY_STORE_SERVICE_ACCOUNT_FILE is not a service account's JSON key"
        ) from error


def get_receipt_verifier(
    verifiers: Mapping[str, ReceiptVerifier], billing_provider: str
) -> ReceiptVerifier:
    if billing_provider in verifiers:
        return verifiers[billing_provider]
    if billing_provider in (APP_STORE, PLAY_STORE):
        raise StoreUnavailableError
    raise UnknownBillingProviderError


def get_app_store(verifiers: Mapping[str, ReceiptVerifier]) -> AppStoreVerifier:
    verifier = verifiers.get(APP_STORE)
    if not isinstance(verifier, AppStoreVerifier):
        raise StoreUnavailableError
    return verifier


def find_play_store(verifiers: Mapping[str, ReceiptVerifier]) -> PlayStoreVerifier | None:
    verifier = verifiers.get(PLAY_STORE)
    return verifier if isinstance(verifier, PlayStoreVerifier) else None
