"""The liveness check."""

from typing import Literal

from apiflask import APIBlueprint

from hitzontzi.schemas import ApiModel

blueprint = APIBlueprint("health", __name__)


class Health(ApiModel):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(Health)
def get_health() -> Health:
    """Report that the process is running, without querying the database."""
    return Health(status="ok")
