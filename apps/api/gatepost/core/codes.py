import hashlib
import hmac
import secrets
import string

CODE_LENGTH = 6
QR_TOKEN_LENGTH = 21
# Messaging apps cut a trailing "-" or "_" from a link, so the alphabet has neither.
QR_TOKEN_ALPHABET = string.ascii_letters + string.digits


def generate_numeric_code() -> str:
    return f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"


def generate_qr_token() -> str:
    return "".join(secrets.choice(QR_TOKEN_ALPHABET) for _ in range(QR_TOKEN_LENGTH))


def hash_code(secret_key: str, identifier: str, code: str) -> str:
    """Return a keyed hash; an unkeyed hash of six digits can be reversed by enumeration."""
    message = f"{identifier}:{code}".encode()
    return hmac.new(secret_key.encode(), message, hashlib.sha256).hexdigest()
