from uuid import uuid4

from hedgerow.core.resources import Resources
from hedgerow.media.images import convert_to_rgb, read_image
from hedgerow.media.models import MediaRecord
from hedgerow.media.schemas import MediaKind, ThumbnailSize
from hedgerow.media.storage import get_original_path, get_thumbnail_path
from hedgerow.media.videos import read_poster

# The longer side in pixels, in descending order.
MAX_SIDES = {ThumbnailSize.LARGE: 1080, ThumbnailSize.SMALL: 360}
THUMBNAIL_QUALITY = 78


def write_thumbnails(resources: Resources, media: MediaRecord) -> None:
    """Write each size of an image or of a video's poster. Concurrent calls are safe."""
    original_path = get_original_path(resources, media.storage_key)
    if media.kind == MediaKind.VIDEO:
        image = read_poster(original_path)
    else:
        image = convert_to_rgb(read_image(original_path, max(MAX_SIDES.values())))
    icc_profile = image.info.get("icc_profile")

    for size, max_side in MAX_SIDES.items():
        path = get_thumbnail_path(resources, media.storage_key, size)
        partial_path = path.with_name(uuid4().hex)
        image.thumbnail((max_side, max_side))
        try:
            image.save(partial_path, "JPEG", quality=THUMBNAIL_QUALITY, icc_profile=icc_profile)
            partial_path.replace(path)
        finally:
            partial_path.unlink(missing_ok=True)
