"""Two generated overlay layers, for trying tile settings without a tile provider."""

import io
from enum import StrEnum
from typing import Annotated

import numpy as np
from fastapi import APIRouter, Path, Response
from numpy.typing import NDArray
from PIL import Image

TILE_SIZE = 256
EQUATOR_LENGTH_M = 40_075_017
SOIL_COLORS = [(226, 200, 156), (204, 168, 126), (238, 222, 178), (188, 178, 168), (216, 182, 160)]
# From bare soil to a dense crop, as in a vegetation index.
VIGOUR_COLORS = [(196, 72, 52), (240, 170, 76), (244, 230, 130), (140, 196, 96), (30, 122, 72)]

router = APIRouter(prefix="/dev/tiles", include_in_schema=False)


class LayerName(StrEnum):
    DRONE = "drone"
    SOIL = "soil"


def compute_noise(z: int, x: int, y: int, wavelength_m: float) -> NDArray[np.float64]:
    """Return smooth values from 0 to 1 for each pixel, continuous across tiles and zoom levels."""
    offsets = np.arange(TILE_SIZE) / TILE_SIZE
    scale = EQUATOR_LENGTH_M / 2**z / wavelength_m
    east, south = np.meshgrid((x + offsets) * scale, (y + offsets) * scale)
    waves = (
        np.sin(east + 1.7 * np.sin(0.6 * south))
        + np.sin(0.8 * south + 1.3 * np.sin(0.5 * east))
        + 0.5 * np.sin(2.3 * east - 1.9 * south)
    )
    return np.asarray(waves / 5 + 0.5, dtype=np.float64)


def draw_soil(z: int, x: int, y: int) -> NDArray[np.uint8]:
    classes = (compute_noise(z, x, y, 420) * 6).astype(int) % len(SOIL_COLORS)
    return np.asarray(np.take(SOIL_COLORS, classes, axis=0), dtype=np.uint8)


def draw_vigour(z: int, x: int, y: int) -> NDArray[np.uint8]:
    vigour = 0.75 * compute_noise(z, x, y, 120) + 0.25 * compute_noise(z, x, y, 23) + 0.1
    stops = np.linspace(0.15, 0.9, len(VIGOUR_COLORS))
    channels = [np.interp(vigour, stops, channel) for channel in zip(*VIGOUR_COLORS, strict=True)]
    return np.dstack(channels).astype(np.uint8)


@router.get("/{layer}/{z}/{x}/{y}.png")
def get_tile(layer: LayerName, z: Annotated[int, Path(ge=0, le=22)], x: int, y: int) -> Response:
    draw_pixels = draw_soil if layer is LayerName.SOIL else draw_vigour
    content = io.BytesIO()
    Image.fromarray(draw_pixels(z, x, y)).save(content, "PNG", compress_level=1)
    return Response(content.getvalue(), media_type="image/png")
