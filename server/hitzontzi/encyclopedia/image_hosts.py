"""The allowlist of the image proxy."""

IMAGE_HOSTS = ("thumb.wikimedia.org", "upload.wikimedia.org", "maps.wikimedia.org")
# The slash ends the authority, so a matching URL has no credentials, port or host suffix.
IMAGE_URL_PREFIXES = tuple(f"https://{host}/" for host in IMAGE_HOSTS)


def is_image_url(url: str) -> bool:
    return url.startswith(IMAGE_URL_PREFIXES) and url.isprintable()
