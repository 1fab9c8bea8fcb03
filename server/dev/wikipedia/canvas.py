"""Antialiased drawing primitives on top of Pillow."""

from collections.abc import Sequence
from itertools import pairwise

from PIL import Image, ImageColor, ImageDraw

WIDTH, HEIGHT = 960, 600
SUPERSAMPLING_FACTOR = 3
SMOOTHING_ITERATION_COUNT = 4

Point = tuple[float, float]


def smooth_path(points: Sequence[Point]) -> list[Point]:
    """Round the corners of an open path with Chaikin's algorithm."""
    path = list(points)
    for _ in range(SMOOTHING_ITERATION_COUNT):
        inner_points = [
            (x0 + (x1 - x0) * fraction, y0 + (y1 - y0) * fraction)
            for (x0, y0), (x1, y1) in pairwise(path)
            for fraction in (0.25, 0.75)
        ]
        path = [path[0], *inner_points, path[-1]]
    return path


def scale_points(points: Sequence[Point]) -> list[Point]:
    return [(x * SUPERSAMPLING_FACTOR, y * SUPERSAMPLING_FACTOR) for x, y in points]


class Canvas:
    """A WIDTH × HEIGHT image. Colours are #RRGGBB or #RRGGBBAA."""

    def __init__(self) -> None:
        self._image = Image.new(
            "RGB", (WIDTH * SUPERSAMPLING_FACTOR, HEIGHT * SUPERSAMPLING_FACTOR)
        )
        self._draw = ImageDraw.Draw(self._image, "RGBA")

    def fill_gradient(self, top: int, bottom: int, colors: Sequence[str]) -> None:
        stops = Image.new("RGB", (1, len(colors)))
        stops.putdata([ImageColor.getrgb(color) for color in colors])
        size = (self._image.width, (bottom - top) * SUPERSAMPLING_FACTOR)
        gradient = stops.resize(size, Image.Resampling.BILINEAR, (0, 0.5, 1, len(colors) - 0.5))
        self._image.paste(gradient, (0, top * SUPERSAMPLING_FACTOR))

    def fill_polygon(self, points: Sequence[Point], color: str) -> None:
        self._draw.polygon(scale_points(points), color)

    def fill_rectangle(self, x: float, y: float, width: float, height: float, color: str) -> None:
        self._draw.rectangle(scale_points([(x, y), (x + width, y + height)]), color)

    def fill_capsule(self, x: float, y: float, width: float, height: float, color: str) -> None:
        radius = min(width, height) * SUPERSAMPLING_FACTOR // 2
        self._draw.rounded_rectangle(scale_points([(x, y), (x + width, y + height)]), radius, color)

    def fill_circle(self, center: Point, radius: float, color: str) -> None:
        self._draw.circle(scale_points([center])[0], radius * SUPERSAMPLING_FACTOR, color)

    def stroke_circle(self, center: Point, radius: float, width: int, color: str) -> None:
        factor = SUPERSAMPLING_FACTOR
        self._draw.circle(scale_points([center])[0], radius * factor, None, color, width * factor)

    def stroke_path(self, points: Sequence[Point], width: int, color: str) -> None:
        self._draw.line(scale_points(points), color, width * SUPERSAMPLING_FACTOR, "curve")

    def to_image(self) -> Image.Image:
        return self._image.reduce(SUPERSAMPLING_FACTOR)
