"""Reads an untrusted file in a child process with few GDAL drivers, no secrets and a timeout."""

import logging
import os
import re
import shutil
import subprocess
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

import pyogrio

from hedgerow.imports.schemas import FailureCode, ImportOptions, ImportReport

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 180
# GDAL picks a driver by content, and others, such as VRT, open whatever the file names.
ALLOWED_DRIVERS = {"ESRI Shapefile", "GPKG", "LIBKML", "GPX"}
INHERITED_VARIABLES = ("PATH", "PYTHONPATH", "LD_LIBRARY_PATH")
SUFFIX_PATTERN = re.compile(r"\.[a-z]{1,10}$")


def run_converter(
    upload_path: Path, file_name: str, options: ImportOptions, features_path: Path
) -> ImportReport:
    suffix_match = SUFFIX_PATTERN.search(file_name.lower())
    with TemporaryDirectory(prefix="hedgerow-import-") as directory:
        path = Path(directory, f"upload{suffix_match[0] if suffix_match else ''}")
        shutil.copyfile(upload_path, path)
        try:
            process = subprocess.run(
                [sys.executable, "-m", "hedgerow.imports.converter", path, features_path],
                input=options.model_dump_json().encode(),
                env=_build_environment(),
                capture_output=True,
                timeout=TIMEOUT_SECONDS,
                check=False,
            )
        except subprocess.TimeoutExpired:
            return ImportReport(failure=FailureCode.TOO_COMPLEX)
    if process.returncode != 0:
        logger.error("Converter exit code %d:\n%s", process.returncode, process.stdout.decode())
        return ImportReport(failure=FailureCode.CORRUPT)
    return ImportReport.model_validate_json(process.stdout)


def _build_environment() -> dict[str, str]:
    return {
        **{name: os.environ[name] for name in INHERITED_VARIABLES if name in os.environ},
        "GDAL_SKIP": ",".join(pyogrio.list_drivers().keys() - ALLOWED_DRIVERS),
        "OGR_SQLITE_STATIC_VIRTUAL_OGR": "NO",
        "PROJ_NETWORK": "OFF",
        "OPENBLAS_NUM_THREADS": "1",
    }
