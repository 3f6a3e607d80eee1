import shutil

import pytest


@pytest.fixture
def list_stored_files(settings):
    """Empties the media directory, and returns a function that lists its files' names."""
    for directory in settings.media_directory.iterdir():
        shutil.rmtree(directory)
    return lambda: sorted(
        path.name for path in settings.media_directory.rglob("*") if path.is_file()
    )
