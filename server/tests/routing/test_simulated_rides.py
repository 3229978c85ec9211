"""The client's guidance on routes of this server, in seeded rides with GPS noise."""

import json
import subprocess
from pathlib import Path

from spokeway.routing.request import RoutingMode
from tests.routing.test_real_regions import plan_random_routes

REPOSITORY_ROOT = Path(__file__).parents[3]


def test_guidance_has_no_fault_on_100_routes(utrecht_app):
    routes = [
        *plan_random_routes(utrecht_app, 20, 2, routing_mode=RoutingMode.SHORTEST),
        *plan_random_routes(utrecht_app, 30, 3, routing_mode=RoutingMode.CONVENIENT),
        *plan_random_routes(
            utrecht_app, 50, 3, routing_mode=RoutingMode.BEAUTIFUL, round_trip=True
        ),
    ]

    simulation = subprocess.run(
        [REPOSITORY_ROOT / "node_modules/.bin/tsx", "core/test/checkSimulatedRides.ts"],
        cwd=REPOSITORY_ROOT,
        input=json.dumps(routes),
        stdout=subprocess.PIPE,
        text=True,
        check=True,
    )

    assert json.loads(simulation.stdout) == []
