from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from hedgerow.core.pagination import Page
from hedgerow.core.schemas import Schema
from hedgerow.points.geometry import Geometry

ColumnName = Annotated[str, StringConstraints(max_length=1000)]
Bounds = tuple[float, float, float, float]
TextEncoding = Literal[
    "cp1252", "cp1250", "cp1251", "cp1253", "cp1254", "cp1257", "cp1255", "cp1256",
    "cp1258", "cp874", "cp932", "gb18030", "cp950", "cp949", "mac_roman", "cp850",
]  # fmt: skip


class ImportStatus(StrEnum):
    PROCESSING = "processing"
    NEEDS_INPUT = "needsInput"
    READY = "ready"
    COMMITTED = "committed"
    FAILED = "failed"


UNFINISHED_STATUSES = (ImportStatus.PROCESSING, ImportStatus.NEEDS_INPUT, ImportStatus.READY)


class FailureCode(StrEnum):
    EMPTY = "empty"
    UNSUPPORTED = "unsupported"
    CORRUPT = "corrupt"
    ENCRYPTED = "encrypted"
    EXTERNAL_REFERENCE = "external_reference"
    SHAPEFILE_INCOMPLETE = "shapefile_incomplete"
    NO_COORDINATES = "no_coordinates"
    NOTHING_TO_IMPORT = "nothing_to_import"
    UNPACKED_TOO_LARGE = "unpacked_too_large"
    TOO_MANY_FEATURES = "too_many_features"
    TOO_COMPLEX = "too_complex"
    INTERNAL_ERROR = "internal_error"


class SkipReason(StrEnum):
    NO_GEOMETRY = "no_geometry"
    LINE = "line"
    INVALID_GEOMETRY = "invalid_geometry"
    OUT_OF_RANGE = "out_of_range"
    EXTRA_CELLS = "extra_cells"
    INVALID_POINT = "invalid_point"


class NoteKind(StrEnum):
    REPAIRED = "repaired"
    ROUNDED = "rounded"
    LABELS_SHORTENED = "labels_shortened"
    PARTS_DROPPED = "parts_dropped"
    FILES_IGNORED = "files_ignored"
    MEDIA_NOT_INCLUDED = "media_not_included"


class QuestionKind(StrEnum):
    """Each value is the `ImportOptions` property that takes the answer."""

    COORDINATE_SYSTEM = "coordinateSystem"
    ENCODING = "encoding"
    LATITUDE_COLUMN = "latitudeColumn"
    LONGITUDE_COLUMN = "longitudeColumn"
    DATE_ORDER = "dateOrder"
    DECIMAL_SEPARATOR = "decimalSeparator"


class ImportOptions(Schema):
    """The answers so far. Each applies only where the file leaves the matter open."""

    coordinate_system: Annotated[str, StringConstraints(pattern=r"^EPSG:[0-9]{4,6}$")] | None = None
    encoding: TextEncoding | None = None
    latitude_column: ColumnName | None = None
    longitude_column: ColumnName | None = None
    date_order: Literal["dayFirst", "monthFirst"] | None = None
    decimal_separator: Literal[".", ","] | None = None


class ImportChoice(Schema):
    value: str
    example: str = Field(description="A value from the file, as this choice reads it.")


class ImportQuestion(Schema):
    kind: QuestionKind
    choices: list[ImportChoice] = Field(default_factory=list)
    column: str | None = None
    example: str | None = Field(default=None, description="The ambiguous value, as written.")
    position: tuple[float, float] | None = Field(
        default=None, description="For `coordinateSystem`: a typical x and y of the file."
    )


class SkippedFeature(Schema):
    number: int = Field(description="The row of a CSV file; otherwise the position, from 1.")
    name: str | None
    reason: SkipReason
    detail: str | None = Field(description="For `invalid_point`: the message for the user.")


class ImportNote(Schema):
    kind: NoteKind
    count: int


class ImportColumn(Schema):
    label: str
    examples: list[str]


class ImportReport(Schema):
    """What reading the file found: a question, a failure or the preview."""

    question: ImportQuestion | None = None
    failure: FailureCode | None = None
    area_count: int = 0
    spot_count: int = 0
    total_area_ha: float = 0
    bbox: Bounds | None = None
    skipped_count: int = 0
    skipped_features: list[SkippedFeature] = Field(
        default_factory=list, description="At most the first 200."
    )
    notes: list[ImportNote] = Field(default_factory=list)
    columns: list[ImportColumn] = Field(
        default_factory=list, description="The columns that can name the points."
    )
    name_column: str | None = None
    coordinate_system_name: str | None = None
    outlines: list[Geometry] = Field(
        default_factory=list, description="A simplified sample of at most 500 points."
    )


class ImportSummary(Schema):
    id: UUID
    file_name: str
    status: ImportStatus
    is_confirmed: bool = Field(description="True from the commit request on.")
    point_count: int
    created_at: datetime
    undone_at: datetime | None


class ImportSummaryPage(Page[ImportSummary]):
    pass


class ImportDetail(ImportReport, ImportSummary):
    options: ImportOptions


class ImportCommit(Schema):
    name_column: ColumnName | None = Field(
        default=None, description="Absent: the preview's `nameColumn`. Null: number the points."
    )


class UndoResult(Schema):
    deleted_count: int
    kept_count: int = Field(description="Points that have a later edit or a post.")
    kept_names: list[str] = Field(description="At most the first 20.")


class CoordinateSystem(Schema):
    code: str
    name: str
    region: str
    position: tuple[float, float] | None = Field(
        description="The longitude and latitude of the given x and y; null outside the region."
    )


class CoordinateSystemList(Schema):
    items: list[CoordinateSystem]
