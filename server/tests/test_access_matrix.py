"""Calls every route as each role. The cases are the `CASES` of each module in `access_matrix`."""

import pkgutil
from importlib import import_module

import pytest

from hedgerow.app import build_api
from tests import access_matrix
from tests.access_matrix.route_case import ACTORS

CASES = [
    case
    for module in pkgutil.iter_modules(access_matrix.__path__, "tests.access_matrix.")
    for case in getattr(import_module(module.name), "CASES", [])
]


def send_request(sender, case, team, actor):
    options = case.build_request(team, actor)
    return sender.request(case.method, options.pop("path", case.route), **options)


def test_matrix_covers_every_route():
    paths = build_api().openapi()["paths"]
    routes = {(method.upper(), path) for path in paths for method in paths[path]}

    assert {(case.method, case.route) for case in CASES} == routes


@pytest.mark.parametrize("case", CASES, ids=lambda case: f"{case.method} {case.route}")
def test_each_role_gets_its_status(case, client, team):
    expected = {"anonymous": case.stranger if case.is_public else 401}
    actual = {"anonymous": send_request(client, case, team, team.stranger).status_code}
    for name in ACTORS:
        actor = getattr(team, name)
        expected[name] = getattr(case, name)
        actual[name] = send_request(actor, case, team, actor).status_code

    assert actual == expected
