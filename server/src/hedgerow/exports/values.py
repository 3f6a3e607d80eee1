from hedgerow.points.field_values import FieldValue


def describe_value(value: FieldValue) -> str:
    """Return a value as text. Media is not exported, so a media value is its number of files."""
    if isinstance(value, list):
        return "1 file" if len(value) == 1 else f"{len(value)} files"
    return value or ""
