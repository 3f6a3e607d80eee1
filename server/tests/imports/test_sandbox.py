import resource
import subprocess
import sys

import pytest

from hedgerow.imports.converter import MAX_MEMORY_BYTES
from hedgerow.imports.sandbox import run_converter
from hedgerow.imports.schemas import ImportOptions, ImportReport
from tests.imports.samples import build_farm_geojson


@pytest.fixture
def upload_path(tmp_path):
    path = tmp_path / "upload.geojson"
    path.write_bytes(build_farm_geojson())
    return path


def test_converter_runs_under_a_lower_memory_limit(upload_path, tmp_path):
    limits = (MAX_MEMORY_BYTES // 2,) * 2

    output = subprocess.check_output(
        [sys.executable, "-m", "hedgerow.imports.converter", upload_path, tmp_path / "features"],
        input=b"{}",
        env={"OPENBLAS_NUM_THREADS": "1"},
        preexec_fn=lambda: resource.setrlimit(resource.RLIMIT_DATA, limits),
    )

    assert ImportReport.model_validate_json(output).failure is None


def test_converter_crash_is_logged_without_its_message(upload_path, tmp_path, caplog):
    features_path = tmp_path / "private" / "features"

    report = run_converter(upload_path, "farm.geojson", ImportOptions(), features_path)

    assert report.failure == "corrupt"
    assert "FileNotFoundError" in caplog.text
    assert str(features_path) not in caplog.text
