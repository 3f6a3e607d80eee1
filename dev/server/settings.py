import re
from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict

from hedgerow.core.settings import Settings

REPOSITORY_ROOT = Path(__file__).parents[2]


class DevelopmentSettings(Settings):
    """Defaults for a developer's machine, which the environment and `.env` override."""

    model_config = SettingsConfigDict(env_file=REPOSITORY_ROOT / ".env")

    database_url: str = "mysql+pymysql://root@127.0.0.1:3306/hedgerow"
    redis_url: str = "redis://127.0.0.1:6379/0"
    jwt_secret: SecretStr = SecretStr("development-secret-that-signs-nothing-real")
    media_directory: Path = REPOSITORY_ROOT / ".data" / "media"
    smtp_host: str = "127.0.0.1"
    mail_sender: str = "Hedgerow <hedgerow@example.com>"
    # The app, and its browser preview on any port.
    oidc_app_redirect_pattern: re.Pattern[str] = re.compile(r"(hedgerow|http)://.+")

    api_host: str = "127.0.0.1"
    api_port: int = 8000
    # The address at which a phone reaches this machine, for the local provider's sign-in page.
    api_public_host: str = "127.0.0.1"
    # Tests load only the most populous places of the gazetteer.
    place_limit: int | None = None
    log_level: str = "WARNING"
