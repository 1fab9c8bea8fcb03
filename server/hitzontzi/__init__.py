"""The Hitzontzi server."""

from hitzontzi.app import create_app

__all__ = ["create_app"]
