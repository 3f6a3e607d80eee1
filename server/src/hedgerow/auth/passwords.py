from passlib.context import CryptContext

from hedgerow.core.settings import Settings


def _create_context(settings: Settings) -> CryptContext:
    # Plain bcrypt reads only 72 bytes; bcrypt_sha256 makes every character count.
    return CryptContext(["bcrypt_sha256"], bcrypt_sha256__rounds=settings.bcrypt_rounds)


def hash_password(settings: Settings, password: str) -> str:
    return _create_context(settings).hash(password)


def verify_password(settings: Settings, password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # Takes as long as a real check, so that timing does not reveal which accounts exist.
        hash_password(settings, password)
        return False
    return _create_context(settings).verify(password, password_hash)
