from importlib import import_module
from pathlib import Path


def import_models() -> None:
    """Register every domain's tables on `Base.metadata`."""
    import_module("hedgerow.core.idempotency")
    for path in sorted(Path(__file__).parent.glob("*/models.py")):
        import_module(f"hedgerow.{path.parent.name}.models")
