import re
from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import Field, SecretStr, ValidationError, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Server configuration. Each field is read from the upper-case environment variable."""

    model_config = SettingsConfigDict(env_ignore_empty=True, extra="ignore")

    database_url: str
    redis_url: str
    redis_key_prefix: str = "hedgerow:"
    jwt_secret: Annotated[SecretStr, Field(min_length=32)]
    media_directory: Path
    bcrypt_rounds: Annotated[int, Field(ge=4, le=31)] = 12
    rate_limit_multiplier: Annotated[int, Field(ge=1)] = 1

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str

    oidc_issuer: str | None = None
    oidc_client_id: str | None = None
    oidc_client_secret: SecretStr | None = None
    oidc_provider_name: str = "single sign-on"
    oidc_app_redirect_pattern: re.Pattern[str] = re.compile("hedgerow://sso")

    @field_validator("oidc_client_id")
    @classmethod
    def require_client_id(cls, client_id: str | None, info: ValidationInfo) -> str | None:
        if info.data.get("oidc_issuer") and not client_id:
            raise ValueError("required when OIDC_ISSUER is set")
        return client_id


SettingsT = TypeVar("SettingsT", bound=Settings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line that names each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [
            f"{'.'.join(map(str, detail['loc'])).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit(f"Invalid server settings. {'; '.join(problems)}") from None
