import shutil
from dataclasses import dataclass

import pytest

from hedgerow.imports import jobs
from hedgerow.imports.converter import convert_file
from hedgerow.imports.schemas import ImportOptions, ImportReport
from hedgerow.imports.staging import build_point_create, read_feature_batches
from hedgerow.points.schemas import PointCreate


@dataclass
class Conversion:
    report: ImportReport
    points: list[PointCreate]

    def get_names(self):
        return [point.name for point in self.points]

    def get_fields(self, index=0):
        return [(field.label, field.type, field.value) for field in self.points[index].fields]

    def get_positions(self):
        return [point.geometry.coordinates for point in self.points]

    def get_notes(self):
        return {note.kind: note.count for note in self.report.notes}

    def get_skips(self):
        return [(skip.number, skip.reason) for skip in self.report.skipped_features]

    def get_choices(self):
        return {choice.value: choice.example for choice in self.report.question.choices}


@pytest.fixture
def convert(tmp_path_factory):
    """Converts a file in this process, as the child process does."""

    def convert_content(suffix, content, **options):
        path = tmp_path_factory.mktemp("import") / f"upload{suffix}"
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        features_path = path.with_name("features.jsonl")
        report = convert_file(path, ImportOptions(**options), features_path)
        batches = read_feature_batches(features_path) if features_path.exists() else []
        features = [feature for batch in batches for feature in batch]
        return Conversion(report, [build_point_create(f, report.name_column) for f in features])

    return convert_content


@pytest.fixture
def in_process_converter(monkeypatch, tmp_path_factory):
    """Saves the start of a child process, which `test_references.py` and the exports cover."""

    def run_converter(upload_path, file_name, options, features_path):
        path = shutil.copy(upload_path, tmp_path_factory.mktemp("import") / file_name)
        return convert_file(path, options, features_path)

    monkeypatch.setattr(jobs, "run_converter", run_converter)
