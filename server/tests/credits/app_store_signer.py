"""Signs App Store payloads under a certificate chain that has the shape of Apple's."""

from base64 import b64encode
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding
from cryptography.x509.oid import AuthorityInformationAccessOID

BUNDLE_ID = "app.jukepin"
APP_APPLE_ID = 1234567890
LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"


class CertifiedKey:
    """A key pair with its certificate, which is self-signed if `issuer` is None."""

    def __init__(self, name, *, issuer=None, is_ca=True, marker_oid=None, ocsp_url=None):
        self.key = ec.generate_private_key(ec.SECP256R1())
        self.subject = x509.Name.from_rfc4514_string(f"CN={name}")
        issuer = issuer or self
        now = datetime.now(UTC)
        builder = x509.CertificateBuilder(
            issuer_name=issuer.subject,
            subject_name=self.subject,
            public_key=self.key.public_key(),
            serial_number=x509.random_serial_number(),
            not_valid_before=now - timedelta(days=1),
            not_valid_after=now + timedelta(days=1),
        )
        builder = builder.add_extension(x509.BasicConstraints(is_ca, None), critical=True)
        builder = builder.add_extension(build_key_usage(is_ca), critical=True)
        extensions = [
            x509.SubjectKeyIdentifier.from_public_key(self.key.public_key()),
            x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer.key.public_key()),
        ]
        if marker_oid:
            extensions.append(x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b""))
        if ocsp_url:
            location = x509.UniformResourceIdentifier(ocsp_url)
            responder = x509.AccessDescription(AuthorityInformationAccessOID.OCSP, location)
            extensions.append(x509.AuthorityInformationAccess([responder]))
        for extension in extensions:
            builder = builder.add_extension(extension, critical=False)
        self.certificate_der = builder.sign(issuer.key, hashes.SHA256()).public_bytes(Encoding.DER)


def build_key_usage(is_ca):
    return x509.KeyUsage(
        digital_signature=True,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        key_cert_sign=is_ca,
        crl_sign=is_ca,
        encipher_only=False,
        decipher_only=False,
    )


def get_now_ms():
    return int(datetime.now(UTC).timestamp() * 1000)


class AppStoreSigner:
    def __init__(self, ocsp_url=None):
        self.root = CertifiedKey("Test Root")
        self.intermediate = CertifiedKey(
            "Test Intermediate", issuer=self.root, marker_oid=INTERMEDIATE_OID, ocsp_url=ocsp_url
        )
        self.leaf = CertifiedKey(
            "Test Signer", issuer=self.intermediate, is_ca=False, marker_oid=LEAF_OID
        )

    def sign_payload(self, payload):
        chain = [self.leaf, self.intermediate, self.root]
        headers = {"x5c": [b64encode(link.certificate_der).decode() for link in chain]}
        return jwt.encode(payload, jwt.Key.load(self.leaf.key, "ES256"), "ES256", headers)

    def sign_transaction(self, patron, **fields):
        defaults = {
            "transactionId": "2000000001",
            "bundleId": BUNDLE_ID,
            "productId": "credits_5",
            "type": "Consumable",
            "quantity": 1,
            "appAccountToken": str(patron.patron_id),
            "environment": "Production",
            "price": 2990,
            "currency": "GBP",
            "signedDate": get_now_ms(),
        }
        return self.sign_payload(defaults | fields)

    def sign_notification(self, notification_type, signed_transaction, environment="Production"):
        data = {
            "bundleId": BUNDLE_ID,
            "environment": environment,
            "signedTransactionInfo": signed_transaction,
        }
        if environment == "Production":
            data["appAppleId"] = APP_APPLE_ID
        return self.sign_payload(
            {
                "notificationType": notification_type,
                "notificationUUID": str(uuid4()),
                "version": "2.0",
                "signedDate": get_now_ms(),
                "data": data,
            }
        )
