"""Sends generated valid and invalid requests to every route of a running API."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from hedgerow.app import build_api
from tests.factories import build_field, create_group, create_point, create_share

SCHEMA = schemathesis.openapi.from_dict(build_api().openapi())
SCHEMA.config.seed = 1
SCHEMA.config.phases.coverage.enabled = False
CHECKS = [not_a_server_error, status_code_conformance, response_schema_conformance]


@pytest.fixture
def existing_ids(team):
    """Path parameters that exist, so that generated bodies get past the 404."""
    group = create_group(team.owner, [team.viewer])
    return {
        "point_id": create_point(team.owner, fields=[build_field()])["id"],
        "group_id": group["id"],
        "share_id": create_share(team.owner, group)["id"],
        "member_id": team.editor.id,
        "owner_id": team.owner.id,
    }


@SCHEMA.parametrize()
@settings(max_examples=12, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
def test_response_matches_the_description(case, team, existing_ids, api_process_url):
    for name in existing_ids.keys() & (case.path_parameters or {}):
        case.path_parameters[name] = existing_ids[name]

    case.call_and_validate(
        base_url=api_process_url,
        headers={"Authorization": f"Bearer {team.owner.access_token}"},
        checks=CHECKS,
    )
