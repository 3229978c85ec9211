"""Conversion of an uploaded image to the JPEG that clients show."""

import math
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from spokeway.photos.errors import InvalidPhotoError, PhotoTooLargeError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 40_000_000
MAX_SIDE_PIXELS = 1600
JPEG_QUALITY = 82
SIXTEEN_BIT_GRAY_MODE = "I;16"


def convert_photo(file: IO[bytes]) -> bytes:
    """Return an upright, opaque JPEG that keeps no metadata except an RGB colour profile."""
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as source:
            # Only the header has been read so far.
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            # A JPEG is then decoded at the smallest fraction of its size that is still enough.
            scale = MAX_SIDE_PIXELS / max(source.size)
            source.draft(None, (math.ceil(source.width * scale), math.ceil(source.height * scale)))
            profile = source.info.get("icc_profile") if "RGB" in source.mode else None
            image = convert_to_rgba(ImageOps.exif_transpose(source))
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError(f"The photo exceeds {MAX_PIXEL_COUNT} pixels") from error
    # Pillow reports a damaged file with any of these.
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidPhotoError(
            f"The file is not a complete image in one of the formats {', '.join(ACCEPTED_FORMATS)}"
        ) from error
    image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS), Image.Resampling.LANCZOS)
    # A new image inherits no metadata.
    photo = Image.new("RGB", image.size, "white")
    photo.paste(image, mask=image)
    output = BytesIO()
    photo.save(output, "JPEG", quality=JPEG_QUALITY, progressive=True, icc_profile=profile)
    return output.getvalue()


def convert_to_rgba(image: Image.Image) -> Image.Image:
    if image.mode == SIXTEEN_BIT_GRAY_MODE:
        # `convert` would clip the values, not scale them.
        image = image.point(lambda value: value / 256)
    return image.convert("RGBA")
