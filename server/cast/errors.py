from common.errors import ApiError


class PhotoInvalidError(ApiError):
    status_code = 400
    code = "photo_invalid"
    message = "photo is not a complete JPEG, HEIC, PNG or WebP image of at most 110 megapixels."


class CastLimitError(ApiError):
    status_code = 409
    code = "cast_limit"
    message = "The account already has the maximum number of cast members."
