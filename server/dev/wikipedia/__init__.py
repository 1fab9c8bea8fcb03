"""A fake of the Basque Wikipedia at the HTTP level, so that the real client and converter run."""

from dev.wikipedia.transport import create_fake_transport

__all__ = ["create_fake_transport"]
