"""What every format's reader returns."""

from dataclasses import dataclass, field

from shapely import LineString, MultiLineString
from shapely.geometry.base import BaseGeometry

from hedgerow.imports.errors import UnreadableFileError
from hedgerow.imports.schemas import FailureCode, SkipReason
from hedgerow.points.interchange import FieldDeclaration

MAX_FEATURE_COUNT = 50_000
MAX_COLUMN_LENGTH = 500
WGS84_CODE = "EPSG:4326"


@dataclass
class SourceFeature:
    # A reason in place of a geometry that the reader could not build.
    geometry: BaseGeometry | SkipReason
    attributes: dict[str, object]
    row_number: int | None = None
    # Only features of Hedgerow's own GeoJSON export have declarations.
    declarations: list[FieldDeclaration] | None = None

    @property
    def is_importable(self) -> bool:
        """Whether the geometry is of a type that can become a point."""
        return not isinstance(self.geometry, SkipReason | LineString | MultiLineString)


@dataclass
class SourceLayer:
    features: list[SourceFeature] = field(default_factory=list)
    # An authority code or WKT; None when the file does not say.
    crs: str | None = None
    # False for formats that store numbers and dates as text.
    has_typed_values: bool = True
    decimal_separator: str = "."


def check_feature_count(feature_count: int) -> None:
    if feature_count > MAX_FEATURE_COUNT:
        raise UnreadableFileError(FailureCode.TOO_MANY_FEATURES)
