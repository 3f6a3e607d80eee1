"""The member that lets a GeoJSON export be imported unchanged."""

from pydantic import TypeAdapter

from hedgerow.core.schemas import Schema
from hedgerow.points.field_values import FieldType

NAME_PROPERTY = "name"
DECLARATIONS_MEMBER = "hedgerowFields"


class FieldDeclaration(Schema):
    """The label and type of the field whose value is in `properties[key]`."""

    key: str
    label: str
    type: FieldType


DECLARATIONS_ADAPTER = TypeAdapter(list[FieldDeclaration])
