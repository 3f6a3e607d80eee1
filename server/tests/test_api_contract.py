"""Sends generated valid and invalid requests to every route of a running API.

SCHEMATHESIS_EXAMPLE_COUNT sets the number of requests per route.
"""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from hedgerow.app import build_api
from tests.factories import (
    build_field,
    create_friend_request,
    create_group,
    create_point,
    create_share,
)
from tests.imports.api import preview_file
from tests.media.samples import upload_photo
from tests.posts.factories import create_comment, create_post
from tests.tracks.factories import create_track

SCHEMA = schemathesis.openapi.from_dict(build_api().openapi())
SCHEMA.config.seed = 1
SCHEMA.config.phases.coverage.enabled = False
CHECKS = [not_a_server_error, status_code_conformance, response_schema_conformance]
EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", 12))


class ExistingIds(dict):
    """Creates each path parameter's resource on first use, so that requests get past the 404."""

    def __init__(self, team, tasks):
        owner = team.owner
        super().__init__(owner_id=owner.id, member_id=team.editor.id)
        self.factories = {
            "point_id": lambda: create_point(owner, fields=[build_field()]),
            "group_id": lambda: create_group(owner, [team.viewer]),
            "share_id": lambda: create_share(owner, create_group(owner, name="Shared")),
            "friendship_id": lambda: create_friend_request(team.stranger, owner),
            "media_id": lambda: upload_photo(owner),
            "post_id": lambda: create_post(owner),
            "comment_id": lambda: create_comment(owner, {"id": self["post_id"]}),
            "track_id": lambda: create_track(owner),
            "import_id": lambda: preview_file(owner, tasks),
        }

    def __missing__(self, name):
        self[name] = self.factories[name]()["id"]
        return self[name]


@pytest.fixture
def existing_ids(team, tasks):
    return ExistingIds(team, tasks)


@SCHEMA.parametrize()
@settings(
    max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
)
def test_response_matches_the_description(case, team, existing_ids, api_process_url):
    case.path_parameters = {name: existing_ids[name] for name in case.path_parameters or {}}

    case.call_and_validate(
        base_url=api_process_url,
        headers={"Authorization": f"Bearer {team.owner.access_token}"},
        checks=CHECKS,
    )
