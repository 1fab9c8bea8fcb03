from io import BytesIO
from uuid import uuid4

import pytest
from hypothesis import given, seed, strategies
from hypothesis import settings as hypothesis_settings
from PIL import ExifTags, Image, PngImagePlugin

from hitzontzi.suggestions.screenshots import (
    MAX_SCREENSHOT_BYTES,
    InvalidScreenshotError,
    sanitize_screenshot,
)
from tests.suggestions.clients import (
    BODY,
    create_image,
    create_suggestion,
    get_listed_bodies,
    get_page,
    press_button,
    put_screenshot,
)

SECRET = "private-metadata"


@pytest.fixture
def suggestion_id(client):
    return create_suggestion(client)


def download_screenshot(maintainer_client):
    [image_element] = get_page(maintainer_client).cssselect(".screenshot img")
    return maintainer_client.get(image_element.get("src"), buffered=True)


def create_image_with_metadata(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = SECRET
    exif[ExifTags.Base.Orientation] = 6
    png_info = PngImagePlugin.PngInfo()
    png_info.add_text("Comment", SECRET)
    blocks = dict.fromkeys(["comment", "xmp", "icc_profile"], SECRET.encode())
    return create_image(image_format, exif=exif, pnginfo=png_info, **blocks) + SECRET.encode()


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("PNG", "RGB"), ("PNG", "RGBA"), ("PNG", "P"), ("JPEG", "RGB"), ("JPEG", "CMYK")],
)
def test_uploaded_image_is_shown_in_the_inbox(
    client, maintainer_client, suggestion_id, image_format, mode
):
    upload = put_screenshot(client, suggestion_id, create_image(image_format, mode=mode))

    download = download_screenshot(maintainer_client)
    assert upload.status_code == 204
    assert download.mimetype == f"image/{image_format.lower()}"
    assert Image.open(BytesIO(download.data)).size == (40, 30)


@pytest.mark.parametrize("image_format", ["PNG", "JPEG"])
def test_metadata_and_trailing_bytes_are_stripped(
    client, maintainer_client, suggestion_id, image_format
):
    put_screenshot(client, suggestion_id, create_image_with_metadata(image_format))

    data = download_screenshot(maintainer_client).data
    assert SECRET.encode() not in data
    assert "icc_profile" not in Image.open(BytesIO(data)).info


def test_exif_orientation_is_applied_to_the_pixels():
    screenshot = sanitize_screenshot(create_image_with_metadata("JPEG"))

    assert Image.open(BytesIO(screenshot.data)).size == (30, 40)


def test_repeated_upload_leaves_one_file(client, suggestion_id, settings):
    for image_format in ["PNG", "JPEG", "JPEG"]:
        assert put_screenshot(client, suggestion_id, create_image(image_format)).status_code == 204

    filenames = [path.name for path in settings.screenshot_directory.iterdir()]
    assert filenames == [f"{suggestion_id}.jpeg"]


@pytest.mark.parametrize(
    "data",
    [b"", b"<svg/>", create_image("GIF"), create_image()[:45], create_image("JPEG")[:-20]],
    ids=["empty", "SVG", "GIF", "truncated PNG", "truncated JPEG"],
)
def test_other_data_is_refused(client, suggestion_id, data):
    response = put_screenshot(client, suggestion_id, data)

    assert response.status_code == 422
    assert response.json["message"] == "screenshot: must be a complete PNG or JPEG image"


def test_refused_image_keeps_the_text(client, maintainer_client, suggestion_id):
    put_screenshot(client, suggestion_id, b"text")

    assert get_listed_bodies(maintainer_client) == [BODY]


@pytest.mark.parametrize("size", [(4001, 4000), (14_000, 14_000)])
def test_pixel_count_beyond_the_limit_is_refused(client, suggestion_id, size):
    response = put_screenshot(client, suggestion_id, create_image(size=size, mode="1"))

    assert response.json["message"] == "screenshot: must have at most 16000000 pixels"


@pytest.mark.parametrize(("extra_byte_count", "expected_status"), [(0, 204), (1, 413)])
def test_size_limit(client, suggestion_id, extra_byte_count, expected_status):
    data = create_image().ljust(MAX_SCREENSHOT_BYTES + extra_byte_count)

    assert put_screenshot(client, suggestion_id, data).status_code == expected_status


def test_unknown_id_stores_no_file(client, settings):
    assert put_screenshot(client, uuid4(), create_image()).status_code == 404
    assert not settings.screenshot_directory.exists()


def test_deleting_the_suggestion_deletes_the_file(maintainer_client, suggestion_id, settings):
    put_screenshot(maintainer_client, suggestion_id, create_image())

    press_button(maintainer_client, "Delete")

    assert list(settings.screenshot_directory.iterdir()) == []


@pytest.mark.filterwarnings("ignore::UserWarning")
@seed(1)
@hypothesis_settings(max_examples=500, deadline=None, database=None)
@given(
    image_format=strategies.sampled_from(["PNG", "JPEG"]),
    bytes_by_index=strategies.dictionaries(
        strategies.integers(0, 199), strategies.integers(0, 255)
    ),
)
def test_corrupted_image_is_either_refused_or_stored_as_a_valid_image(image_format, bytes_by_index):
    data = bytearray(create_image_with_metadata(image_format))
    for index, value in bytes_by_index.items():
        data[index] = value

    try:
        screenshot = sanitize_screenshot(bytes(data))
    except InvalidScreenshotError:
        return
    assert Image.open(BytesIO(screenshot.data)).format == image_format
