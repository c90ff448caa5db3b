import json
import os
import subprocess
import sys

import pytest

from jukepin.credits.stores import create_receipt_verifiers
from tests.credits.app_store_signer import APP_APPLE_ID, AppStoreSigner
from tests.credits.fake_play_api import write_service_account_file

PRINT_PROVIDERS_SCRIPT = """
import json
from jukepin.main import services
print(json.dumps(sorted(services.receipt_verifiers)))
"""


def test_production_verifies_only_the_receipts_of_the_two_stores(settings, tmp_path):
    root_file = tmp_path / "root.cer"
    root_file.write_bytes(AppStoreSigner().root.certificate_der)
    account_file = write_service_account_file(tmp_path / "account.json", "http://127.0.0.1")
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "SESSION_SECRET": settings.session_secret.get_secret_value(),
        "APP_STORE_APP_ID": str(APP_APPLE_ID),
        "APP_STORE_ROOT_CERTIFICATE_FILE": str(root_file),
        "PLAY_STORE_SERVICE_ACCOUNT_FILE": str(account_file),
    }

    output = subprocess.check_output(
        [sys.executable, "-c", PRINT_PROVIDERS_SCRIPT], env=environment
    )

    assert json.loads(output) == ["app_store", "play_store"]


def test_no_verifier_exists_without_store_settings(settings):
    assert create_receipt_verifiers(settings) == {}


def test_refuses_an_app_id_without_a_root_certificate(settings):
    settings.app_store_app_id = APP_APPLE_ID

    with pytest.raises(ValueError, match="APP_STORE_ROOT_CERTIFICATE_FILE"):
        create_receipt_verifiers(settings)


def test_refuses_a_root_certificate_that_is_not_der(settings, tmp_path):
    settings.app_store_app_id = APP_APPLE_ID
    settings.app_store_root_certificate_file = tmp_path / "root.pem"
    settings.app_store_root_certificate_file.write_text("-----BEGIN CERTIFICATE-----")

    with pytest.raises(ValueError, match="is not a DER certificate"):
        create_receipt_verifiers(settings)


def test_refuses_a_file_that_is_not_a_service_account_key(settings, tmp_path):
    settings.play_store_service_account_file = tmp_path / "google-services.json"
    settings.play_store_service_account_file.write_text('{"project_info": {}}')

    with pytest.raises(ValueError, match="PLAY_STORE_SERVICE_ACCOUNT_FILE"):
        create_receipt_verifiers(settings)


async def test_a_notification_gets_503_while_the_app_store_is_unconfigured(client):
    response = await client.post("/app-store/notifications", json={"signedPayload": "a.b.c"})

    assert response.status_code == 503
