"""The images of the sample articles."""

import io
import math
import random
from collections.abc import Sequence
from functools import cache

from dev.wikipedia.canvas import HEIGHT, WIDTH, Canvas, Point, smooth_path

HORIZON = 310
WHITE = "#fffdf7"


def draw_hill(
    canvas: Canvas, left: int, right: int, base: int, heights: Sequence[int], color: str
) -> None:
    """Draw a silhouette through `heights`, which are evenly spaced from `left` to `right`."""
    step = (right - left) / (len(heights) - 1)
    ridge = [(left + index * step, base - height) for index, height in enumerate(heights)]
    canvas.fill_polygon([(left, base), *smooth_path(ridge), (right, base)], color)


def draw_sun(canvas: Canvas, center: Point) -> None:
    for radius in range(150, 40, -6):
        canvas.fill_circle(center, radius, "#fff3c40c")
    canvas.fill_circle(center, 38, "#fffbe6")


def draw_clouds(canvas: Canvas) -> None:
    for x, y, width in ((230, 112, 150), (470, 78, 110), (640, 138, 130), (20, 70, 100)):
        canvas.fill_capsule(x, y, width, 16, "#fdf3ea")
        canvas.fill_capsule(x + width // 5, y - 13, width // 2, 26, "#fdf3ea")


def draw_sea(canvas: Canvas, sun_x: int) -> None:
    canvas.fill_gradient(HORIZON, HEIGHT, ["#9fd3cd", "#35a7b4", "#1c8fa6", "#39bdb9", "#8fe0cd"])
    generator = random.Random(1)
    for _ in range(70):
        x, y = generator.randrange(WIDTH), generator.randrange(HORIZON + 20, HEIGHT)
        canvas.fill_capsule(x, y, generator.randrange(14, 60), 2, "#ffffff38")
    for y in range(HORIZON + 3, HORIZON + 120, 8):
        width = generator.randrange(36, 70) + (y - HORIZON) // 3
        x = sun_x - width // 2 + generator.randrange(-12, 12)
        canvas.fill_capsule(x, y, width, 3, f"#fff1c2{250 - (y - HORIZON) * 3 // 2:02x}")


def draw_sailboat(canvas: Canvas, x: int, y: int, scale: float, hull_color: str) -> None:
    shapes = (
        ([(-17, 8), (17, 8), (10, 13), (-10, 13)], "#0b4d6040"),
        ([(-21, 0), (22, 0), (15, 8), (-16, 8)], hull_color),
        ([(1, -3), (1, -50), (21, -3)], WHITE),
        ([(-2, -3), (-2, -40), (-18, -3)], "#ffe6c7"),
    )
    for points, color in shapes:
        canvas.fill_polygon([(x + dx * scale, y + dy * scale) for dx, dy in points], color)


def draw_house(canvas: Canvas, x: int, base: int, width: int, height: int, color: str) -> None:
    top = base - height
    canvas.fill_rectangle(x, top, width, height, color)
    roof = [(x - 2, top), (x + 4, top - 6), (x + width - 4, top - 6), (x + width + 2, top)]
    canvas.fill_polygon(roof, "#c8583c")
    for window_y in range(top + 5, base - 5, 9):
        for window_x in range(x + 4, x + width - 4, 7):
            canvas.fill_rectangle(window_x, window_y, 2.5, 4, "#41626e")


def draw_headlands(canvas: Canvas) -> None:
    """Draw Igeldo with its tower, Santa Klara with its lighthouse, and Urgull above the port."""
    draw_house(canvas, 96, 190, 20, 44, "#f6e7cf")
    draw_hill(canvas, -40, 330, 332, [120, 150, 160, 118, 84, 52, 0], "#3d8572")
    draw_hill(canvas, -40, 270, 346, [104, 108, 76, 58, 26, 0], "#226a58")
    draw_hill(canvas, -40, 270, 346, [-34, -36, -24, -18, -8, 0], "#0e55603c")

    draw_house(canvas, 428, 282, 24, 15, WHITE)
    draw_house(canvas, 436, 268, 8, 16, WHITE)
    draw_hill(canvas, 350, 540, 338, [0, 30, 26, 30, 22, 0], "#b79b78")
    draw_hill(canvas, 358, 530, 332, [0, 42, 56, 56, 30, 0], "#2f7d62")
    draw_hill(canvas, 350, 540, 338, [0, -16, -22, -20, -12, 0], "#0e55603c")

    canvas.fill_polygon([(810, 196), (815, 150), (821, 150), (826, 196)], "#f6e7cf")
    canvas.fill_circle((818, 146), 4.5, "#f6e7cf")
    canvas.fill_rectangle(790, 186, 56, 24, "#dcc5a2")
    draw_hill(canvas, 660, 1000, 336, [0, 84, 124, 146, 116, 92, 70], "#3d8572")
    draw_hill(canvas, 700, 1000, 350, [0, 56, 84, 92, 70], "#226a58")
    draw_hill(canvas, 690, 1000, 356, [0, -22, -32, -34, -28], "#0e55603c")
    generator = random.Random(4)
    for x in range(738, WIDTH, 25):
        color = generator.choice([WHITE, "#ffe3b8", "#f9cdb4", "#f6efe0"])
        draw_house(canvas, x, 352, 24, generator.randrange(24, 46), color)
    canvas.fill_rectangle(690, 350, 270, 7, "#c9b08c")


def draw_railing(canvas: Canvas) -> None:
    """Draw the white railing of the promenade, which has a rosette in each panel."""
    top, bottom, panel_width = 452, 568, 160
    middle = (top + bottom) / 2 + 8
    for y, height in ((top, 10), (top + 20, 4), (bottom - 8, 8)):
        canvas.fill_rectangle(0, y, WIDTH, height, WHITE)
    for post_x in range(0, WIDTH + 1, panel_width):
        canvas.fill_rectangle(post_x - 7, top - 6, 14, bottom - top + 6, WHITE)
        canvas.fill_circle((post_x, top - 12), 10, WHITE)
        center_x = post_x + panel_width / 2
        canvas.stroke_circle((center_x, middle), 43, 5, WHITE)
        canvas.fill_circle((center_x, middle), 8, WHITE)
        for petal_index in range(8):
            angle = petal_index * math.tau / 8
            petal = (center_x + 28 * math.cos(angle), middle + 28 * math.sin(angle))
            stem_end = (center_x + 18 * math.cos(angle), middle + 18 * math.sin(angle))
            canvas.stroke_circle(petal, 11, 3, WHITE)
            canvas.stroke_path([(center_x, middle), stem_end], 3, WHITE)
        for dx, dy in ((-56, -26), (-56, 26), (56, -26), (56, 26)):
            canvas.stroke_circle((center_x + dx, middle + dy), 18, 4, WHITE)
            canvas.fill_circle((center_x + dx, middle + dy), 5, WHITE)
    canvas.fill_gradient(bottom, HEIGHT, ["#cdb79a", "#e6d6bd"])


def draw_bay(canvas: Canvas) -> None:
    canvas.fill_gradient(0, HORIZON, ["#5b9fd0", "#93c3de", "#f3d9c4", "#ffbf86"])
    draw_sun(canvas, (598, 252))
    draw_clouds(canvas)
    draw_sea(canvas, sun_x=598)
    draw_headlands(canvas)
    draw_sailboat(canvas, 300, 408, 1.15, "#d9482f")
    draw_sailboat(canvas, 486, 388, 0.7, "#173f5f")
    draw_sailboat(canvas, 730, 416, 0.9, "#f2b134")
    draw_railing(canvas)


def draw_open_sea(canvas: Canvas) -> None:
    canvas.fill_gradient(0, HORIZON, ["#4f9bd6", "#9ccdea", "#eef5ee"])
    draw_sun(canvas, (820, 130))
    draw_clouds(canvas)
    draw_sea(canvas, sun_x=820)
    draw_hill(canvas, -20, 380, HORIZON + 2, [70, 84, 44, 52, 20, 0], "#6ba3a3")
    draw_sailboat(canvas, 400, 450, 3.4, "#d9482f")
    draw_sailboat(canvas, 660, 366, 1.4, "#173f5f")


def draw_mountains(canvas: Canvas) -> None:
    canvas.fill_gradient(0, HEIGHT, ["#6aaedb", "#dcebea", "#ffe9c4", "#ffe9c4"])
    draw_sun(canvas, (800, 170))
    draw_clouds(canvas)
    draw_hill(canvas, 0, WIDTH, HEIGHT, [330, 440, 340, 470, 350, 400, 300, 360], "#8fb3bd")
    draw_hill(canvas, 0, WIDTH, HEIGHT, [300, 250, 350, 260, 330, 250], "#5a9a8a")
    draw_hill(canvas, 0, WIDTH, HEIGHT, [250, 270, 160, 200, 260], "#357f62")
    draw_hill(canvas, 0, WIDTH, HEIGHT, [110, 130, 190, 170, 110], "#7db561")
    for x, base, width in ((500, 444, 52), (566, 450, 38), (618, 446, 31)):
        draw_house(canvas, x, base, width, 30, WHITE)
    draw_hill(canvas, 0, WIDTH, HEIGHT, [130, 100, 40, 60, 90], "#4f9a52")


ILLUSTRATIONS = {
    "Kontxa.jpg": draw_bay,
    "Itsasoa.jpg": draw_open_sea,
    "Mendiak.jpg": draw_mountains,
}


@cache
def render_jpeg(file_name: str) -> bytes:
    canvas = Canvas()
    ILLUSTRATIONS[file_name](canvas)
    output = io.BytesIO()
    canvas.to_image().save(output, "JPEG", quality=90, subsampling=0)
    return output.getvalue()
