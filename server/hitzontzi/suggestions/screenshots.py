"""Validates, re-encodes and stores screenshot files."""

from dataclasses import dataclass
from io import BytesIO
from pathlib import Path
from uuid import UUID

from flask import Flask
from flask_uploads import UploadSet, configure_uploads
from PIL import Image, ImageOps
from werkzeug.datastructures import FileStorage

from hitzontzi.config import Settings

MAX_SCREENSHOT_BYTES = 5 * 1024 * 1024
MAX_PIXEL_COUNT = 16_000_000
JPEG_QUALITY = 90

upload_set = UploadSet("screenshots", extensions=("png", "jpeg"))


class InvalidScreenshotError(Exception):
    """The data is not an accepted image. The message states the requirement."""


@dataclass(frozen=True)
class Screenshot:
    data: bytes
    extension: str


def init_app(app: Flask, settings: Settings) -> None:
    app.config["UPLOADED_SCREENSHOTS_DEST"] = str(settings.screenshot_directory.absolute())
    configure_uploads(app, upload_set)


def sanitize_screenshot(data: bytes) -> Screenshot:
    """Re-encode the pixels in their display orientation, which discards everything else."""
    try:
        with Image.open(BytesIO(data), formats=("PNG", "JPEG")) as source:
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            extension = "png" if source.format == "PNG" else "jpeg"
            ImageOps.exif_transpose(source, in_place=True)
            image = source.convert("RGBA" if source.has_transparency_data else "RGB")
    except Image.DecompressionBombError as error:
        raise InvalidScreenshotError(f"must have at most {MAX_PIXEL_COUNT} pixels") from error
    except Exception as error:
        # Corrupt data makes Pillow raise OSError, SyntaxError, IndexError and other types.
        raise InvalidScreenshotError("must be a complete PNG or JPEG image") from error
    image.info.clear()
    output = BytesIO()
    image.save(output, format=extension, quality=JPEG_QUALITY)
    return Screenshot(output.getvalue(), extension)


def save_screenshot(suggestion_id: UUID, screenshot: Screenshot) -> str:
    """Write or replace the suggestion's file, and return its name."""
    delete_screenshot(suggestion_id)
    filename = f"{suggestion_id}.{screenshot.extension}"
    return upload_set.save(FileStorage(BytesIO(screenshot.data), filename))


def delete_screenshot(suggestion_id: UUID) -> None:
    for extension in upload_set.extensions:
        Path(upload_set.path(f"{suggestion_id}.{extension}")).unlink(missing_ok=True)
