"""Draws the demo farm's photos and clip into this directory.

Run: server/.venv/bin/python -m dev.demo.pictures.generate
"""

from pathlib import Path
from random import Random

import av
from PIL import Image, ImageDraw

from dev.demo.pictures import shapes
from dev.demo.pictures.shapes import HORIZON, WIDTH, Canvas

OUTPUT_DIRECTORY = Path(__file__).parent
PHOTO_SIZE = (1080, 810)
CLIP_SIZE = (640, 480)
CLIP_FRAME_RATE = 20
CLIP_FRAME_COUNT = 80

# The colours of the sky's top, its horizon and the clouds.
DAY = ("#7db3d8", "#e6f0ec", "#ffffff")
EVENING = ("#8e9fc7", "#fbd9a5", "#fdebd3")
OVERCAST = ("#8d9ba6", "#dadfdd", "#c5ccd0")


def draw_landscape(
    seed: int, sky: tuple[str, str, str], ground_color: str, row_color: str
) -> tuple[Image.Image, Canvas, Random]:
    random = Random(seed)
    image = shapes.create_sky(*sky[:2])
    canvas = ImageDraw.Draw(image, "RGBA")
    if sky != OVERCAST:
        shapes.draw_sun(canvas, random.randint(500, 1900), 520 if sky == EVENING else 260)
    for x in range(random.randint(100, 400), WIDTH, 820):
        shapes.draw_cloud(canvas, x, random.randint(220, 450), random.randint(60, 105), sky[2])
    for y, color in ((640, "#a9bfb0"), (715, "#97b383"), (790, "#b3c271")):
        shapes.draw_hill(canvas, y, 48, random.uniform(0, 6), color)
    shapes.draw_rows(canvas, random.randint(700, 1700), ground_color, row_color)
    shapes.draw_hedge(canvas, random, 0, WIDTH + 50, HORIZON + 5, 46)
    for x in range(random.randint(150, 500), WIDTH, 870):
        shapes.draw_tree(canvas, random, x, HORIZON, random.randint(110, 190))
    return image, canvas, random


def draw_wheat() -> Image.Image:
    image, canvas, _ = draw_landscape(1, DAY, "#8a6d4b", "#7fa650")
    shapes.draw_barn(canvas, 1500, HORIZON + 20, 190)
    return image


def draw_rapeseed() -> Image.Image:
    image, canvas, random = draw_landscape(2, DAY, "#ecd045", "#dfc238")
    for y in sorted(random.randint(1250, 1830) for _ in range(420)):
        x, size = random.randint(0, WIDTH), (y - 1100) / 28
        canvas.line((x, y, x + 4, y + size * 6), "#8ba143", int(size / 3))
        for dx, dy in ((-0.6, 0), (0.6, 0), (0, -0.7)):
            shapes.draw_oval(
                canvas, x + dx * size, y + dy * size, size * 0.7, size * 0.7, "#fbe968"
            )
    return image


def draw_flock() -> Image.Image:
    image, canvas, random = draw_landscape(3, DAY, "#8db35c", "#88ae58")
    for x, y in ((1750, 1020), (520, 1060), (1250, 1130), (1900, 1400), (650, 1480), (1350, 1660)):
        shapes.draw_sheep(canvas, x, y, (y - 700) / 5, random.choice((-1, 1)))
    return image


def draw_bales() -> Image.Image:
    image, canvas, _ = draw_landscape(4, EVENING, "#e2bd6c", "#d8ae58")
    for x, y in ((900, 980), (1950, 1040), (380, 1180), (1350, 1560)):
        shapes.draw_bale(canvas, x, y, (y - 760) / 3.8)
    return image


def draw_flood() -> Image.Image:
    image, canvas, _ = draw_landscape(5, OVERCAST, "#755c42", "#74934f")
    shapes.draw_pool(canvas, 1750, 1080, 260)
    shapes.draw_pool(canvas, 1000, 1430, 640)
    return image


def draw_gateway() -> Image.Image:
    image, canvas, random = draw_landscape(6, EVENING, "#93b05e", "#8aa857")
    shapes.draw_hedge(canvas, random, -50, 480, 1480, 260)
    shapes.draw_hedge(canvas, random, 2000, WIDTH + 200, 1480, 260)
    shapes.draw_gate(canvas, 620, 1780, 1600, 520)
    return image


def draw_ploughing(tractor_x: float = 950) -> Image.Image:
    image, canvas, _ = draw_landscape(7, DAY, "#7c5c40", "#694c35")
    shapes.draw_tractor(canvas, tractor_x, 1420, 380)
    return image


SCENES = {
    "wheat": draw_wheat,
    "rapeseed": draw_rapeseed,
    "sheep": draw_flock,
    "bales": draw_bales,
    "flood": draw_flood,
    "gate": draw_gateway,
    "tractor": draw_ploughing,
}


def write_clip(path: Path) -> None:
    with av.open(path, "w") as clip:
        width, height = CLIP_SIZE
        stream = clip.add_stream("libx264", CLIP_FRAME_RATE, width=width, height=height)
        for index in range(CLIP_FRAME_COUNT):
            frame = draw_ploughing(500 + index * 14).resize(CLIP_SIZE, Image.Resampling.LANCZOS)
            clip.mux(stream.encode(av.VideoFrame.from_image(frame)))
        clip.mux(stream.encode())


if __name__ == "__main__":
    for name, draw_scene in SCENES.items():
        photo = draw_scene().resize(PHOTO_SIZE, Image.Resampling.LANCZOS)
        photo.save(OUTPUT_DIRECTORY / f"{name}.jpg", quality=80, optimize=True)
    write_clip(OUTPUT_DIRECTORY / "ploughing.mp4")
