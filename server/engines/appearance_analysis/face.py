"""Face detection with the cascade that scikit-image includes."""

from dataclasses import dataclass

import numpy as np
from PIL import Image, ImageOps
from skimage.data import lbp_frontal_face_cascade_filename
from skimage.feature import Cascade

DETECTION_SIZE = 320
MIN_FACE_SIZE = 32
# The cascade finds only upright faces, so a tilted head needs a rotated photo.
ROTATION_DEGREES = (0, 20, -20)


@dataclass(frozen=True)
class Face:
    """A square from the eyebrows to the chin, in pixels of `photo`, which shows it upright."""

    photo: Image.Image
    left: float
    top: float
    size: float

    def crop_region(self, left: float, top: float, right: float, bottom: float) -> Image.Image:
        """The arguments are fractions of the square. The result is clipped to the photo."""
        origin = np.array([self.left, self.top])
        corners = origin + self.size * np.array([[left, top], [right, bottom]])
        return self.photo.crop(corners.clip(0, self.photo.size).astype(int).ravel().tolist())


def detect_face(photo: Image.Image) -> Face | None:
    """Returns the largest face."""
    cascade = Cascade(lbp_frontal_face_cascade_filename())  # type: ignore[no-untyped-call]
    for degrees in ROTATION_DEGREES:
        rotated_photo = photo.rotate(degrees, Image.Resampling.BILINEAR)
        thumbnail = rotated_photo.convert("L")
        thumbnail.thumbnail((DETECTION_SIZE, DETECTION_SIZE))
        detections = cascade.detect_multi_scale(
            img=np.asarray(ImageOps.autocontrast(thumbnail)),
            scale_factor=1.1,
            step_ratio=1,
            min_size=(MIN_FACE_SIZE, MIN_FACE_SIZE),
            max_size=(DETECTION_SIZE, DETECTION_SIZE),
        )
        if detections:
            box = max(detections, key=lambda detection: detection["width"])
            scale = photo.width / thumbnail.width
            return Face(rotated_photo, box["c"] * scale, box["r"] * scale, box["width"] * scale)
    return None
