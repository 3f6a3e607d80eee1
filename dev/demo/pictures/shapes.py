"""The parts of a farm scene, in coordinates of a WIDTH by HEIGHT canvas."""

import math
from random import Random

from PIL import Image, ImageColor, ImageDraw

WIDTH, HEIGHT = 2400, 1800
HORIZON = 860

Canvas = ImageDraw.ImageDraw


def draw_oval(canvas: Canvas, x: float, y: float, rx: float, ry: float, color: str) -> None:
    canvas.ellipse((x - rx, y - ry, x + rx, y + ry), color)


def create_sky(top_color: str, horizon_color: str) -> Image.Image:
    image = Image.new("RGB", (WIDTH, HEIGHT), ImageColor.getrgb(horizon_color))
    mask = Image.linear_gradient("L").transpose(Image.Transpose.FLIP_TOP_BOTTOM)
    image.paste(top_color, (0, 0, WIDTH, HORIZON), mask.resize((WIDTH, HORIZON)))
    return image


def draw_sun(canvas: Canvas, x: float, y: float) -> None:
    for radius, color in ((260, "#fff3d028"), (185, "#fff3d050"), (115, "#fff6dc")):
        draw_oval(canvas, x, y, radius, radius, color)


def draw_cloud(canvas: Canvas, x: float, y: float, size: float, color: str) -> None:
    canvas.rounded_rectangle((x - 2.2 * size, y - size * 0.7, x + 2.2 * size, y), size, color)
    draw_oval(canvas, x - size * 0.6, y - size * 0.85, size * 0.85, size * 0.8, color)
    draw_oval(canvas, x + size * 0.65, y - size * 0.7, size * 0.7, size * 0.6, color)


def draw_hill(canvas: Canvas, y: float, amplitude: float, phase: float, color: str) -> None:
    ridge = [(x, y + amplitude * math.sin(x / 430 + phase)) for x in range(0, WIDTH + 1, 20)]
    canvas.polygon([*ridge, (WIDTH, HEIGHT), (0, HEIGHT)], color)


def draw_rows(canvas: Canvas, vanishing_x: float, ground_color: str, row_color: str) -> None:
    canvas.rectangle((0, HORIZON, WIDTH, HEIGHT), ground_color)
    for index in range(-40, 41):
        far_x, near_x = vanishing_x + index * 62, vanishing_x + index * 420
        corners = [(far_x, HORIZON), (far_x + 26, HORIZON), (near_x + 180, HEIGHT)]
        canvas.polygon([*corners, (near_x, HEIGHT)], row_color)


def draw_hedge(canvas: Canvas, random: Random, left: int, right: int, y: float, size: int) -> None:
    for color, scale in (("#3f5f3a", 1.0), ("#517443", 0.7)):
        for x in range(left, right, size * 3 // 4):
            radius = size * scale * random.uniform(0.7, 1.1)
            draw_oval(canvas, x, y - radius * 0.55, radius, radius * 0.8, color)


def draw_tree(canvas: Canvas, random: Random, x: float, y: float, size: float) -> None:
    canvas.rectangle((x - size * 0.09, y - size * 1.2, x + size * 0.09, y), "#5a4331")
    for color, lift in (("#3b5c38", 0), ("#4e7442", 0.12), ("#6a8f4e", 0.3)):
        for _ in range(9):
            leaf_x = x + size * random.uniform(-0.6 + lift, 0.6 - lift) - size * lift * 0.5
            leaf_y = y - size * (1.3 + lift + random.uniform(-0.3, 0.3))
            draw_oval(
                canvas, leaf_x, leaf_y, size * (0.44 - lift / 2), size * (0.4 - lift / 2), color
            )


def draw_barn(canvas: Canvas, x: float, y: float, size: float) -> None:
    def scale_points(*points: tuple[float, float]) -> list[tuple[float, float]]:
        return [(x + dx * size, y - dy * size) for dx, dy in points]

    canvas.polygon(scale_points((0, 0), (0, 0.7), (0.5, 1.15), (1, 0.7), (1, 0)), "#b5563f")
    canvas.polygon(scale_points((1, 0), (1, 0.7), (2.1, 0.7), (2.1, 0)), "#964433")
    canvas.polygon(scale_points((0.5, 1.17), (1.7, 1.17), (2.2, 0.66), (1.02, 0.66)), "#54494a")
    canvas.polygon(scale_points((0.3, 0), (0.3, 0.5), (0.7, 0.5), (0.7, 0)), "#f3e7d3")


def draw_sheep(canvas: Canvas, x: float, y: float, size: float, direction: int) -> None:
    draw_oval(canvas, x, y, size * 1.15, size * 0.16, "#00000022")
    for dx in (-0.6, -0.35, 0.35, 0.6):
        canvas.line((x + dx * size, y - size * 0.6, x + dx * size, y), "#3a332e", int(size / 8))
    for step in range(10):
        dx, dy = math.cos(step * math.tau / 10) * 0.62, math.sin(step * math.tau / 10) * 0.24
        draw_oval(canvas, x + dx * size, y - size * (0.9 + dy), size * 0.36, size * 0.34, "#f8f3e8")
    head_x = x + direction * size
    draw_oval(canvas, head_x, y - size * 1.05, size * 0.23, size * 0.3, "#3a332e")
    draw_oval(canvas, head_x, y - size * 1.22, size * 0.42, size * 0.08, "#3a332e")


def draw_bale(canvas: Canvas, x: float, y: float, size: float) -> None:
    draw_oval(canvas, x + size * 0.8, y, size * 1.9, size * 0.2, "#00000022")
    canvas.rounded_rectangle((x - size, y - 2 * size, x + size * 2, y), size, "#c4933e")
    for step, color in enumerate(("#ecc875", "#d8ab52") * 3):
        radius = size * (1 - step / 6.5)
        draw_oval(canvas, x, y - size, radius, radius, color)


def draw_gate(canvas: Canvas, left: float, right: float, y: float, height: float) -> None:
    bar_width = int(height / 16)
    for step in range(5):
        bar_y = y - height * (0.12 + step * 0.19)
        canvas.line((left, bar_y, right, bar_y), "#c2a075", bar_width)
    canvas.line((left, y - height * 0.12, right, y - height * 0.88), "#ad8a60", bar_width)
    for post_x in (left, right):
        canvas.line((post_x, y, post_x, y - height * 1.05), "#7d5f41", bar_width * 2)


def draw_pool(canvas: Canvas, x: float, y: float, size: float) -> None:
    for color, margin in (("#5d4a37", 26), ("#a9c4cf", 0)):
        for dx, dy, scale in ((0, 0, 1), (0.7, 0.13, 0.7), (-0.6, -0.1, 0.6)):
            rx, ry = size * scale + margin * 2, size * scale * 0.2 + margin
            draw_oval(canvas, x + dx * size, y + dy * size, rx, ry, color)
    for dx, dy in ((-0.5, -0.06), (0.1, 0.03), (0.6, 0.15)):
        draw_oval(canvas, x + dx * size, y + dy * size, size * 0.24, 6, "#e6f0f2")


def draw_tractor(canvas: Canvas, x: float, y: float, size: float) -> None:
    def draw_box(left: float, bottom: float, right: float, top: float, color: str) -> None:
        box = (x + left * size, y - top * size, x + right * size, y - bottom * size)
        canvas.rounded_rectangle(box, size * 0.06, color)

    draw_oval(canvas, x + size * 0.55, y, size * 1.3, size * 0.09, "#00000030")
    draw_box(0.95, 0.8, 1.02, 1.35, "#3a332e")
    draw_box(-0.2, 0.35, 1.5, 0.92, "#c2452f")
    draw_box(-0.25, 0.6, 0.62, 1.55, "#c2452f")
    draw_box(-0.14, 1.0, 0.52, 1.45, "#d5e8ee")
    for dx, radius in ((0, 0.5), (1.2, 0.33)):
        for scale, color in ((1, "#2e2926"), (0.55, "#ecd9a6"), (0.15, "#2e2926")):
            wheel = radius * size * scale
            draw_oval(canvas, x + dx * size, y - radius * size, wheel, wheel, color)
