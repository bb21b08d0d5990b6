"""Chat photos. Every upload is decoded and encoded again, so no original byte is ever served."""

import io
import uuid
from datetime import timedelta
from pathlib import PurePath

from flask import Response, send_file
from flask_babel import gettext
from PIL import Image, ImageOps
from sqlalchemy import select
from werkzeug.datastructures import FileStorage
from werkzeug.utils import secure_filename

from navo.chat.models import ChatPhoto, ChatThread
from navo.database import db
from navo.errors import ApiError, NotFoundError
from navo.market import get_current_time
from navo.threads import run_in_thread

MAX_UPLOAD_BYTES = 5 * 1024 * 1024
MAX_PIXELS = 25_000_000
MAX_SIDE = 1600
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
UNUSED_PHOTO_LIFETIME = timedelta(days=1)


class PhotoTooLargeError(ApiError):
    def __init__(self) -> None:
        super().__init__(413, "photo_too_large", gettext("That photo is too large to send."))


def decode_photo(content: bytes) -> Image.Image:
    if len(content) > MAX_UPLOAD_BYTES:
        raise PhotoTooLargeError
    try:
        image = Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXELS:
            raise PhotoTooLargeError
        image.thumbnail((MAX_SIDE, MAX_SIDE))
        upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError:
        raise PhotoTooLargeError from None
    except (OSError, SyntaxError, ValueError):
        message = gettext("That file isn't a photo. Send a JPEG, PNG or WebP image.")
        raise ApiError(422, "photo_invalid", message) from None
    # A new image has none of the original's metadata, and puts transparency on white.
    photo = Image.new("RGB", upright_image.size, "white")
    photo.paste(upright_image, mask=upright_image)
    return photo


def store_photo(thread: ChatThread, file: FileStorage) -> ChatPhoto:
    content = file.read(MAX_UPLOAD_BYTES + 1)
    image = run_in_thread(lambda: decode_photo(content))
    jpeg = io.BytesIO()
    run_in_thread(lambda: image.save(jpeg, "JPEG", quality=82))
    name_stem = secure_filename(PurePath(file.filename or "").stem)[:60] or "photo"
    photo = ChatPhoto(
        thread_id=thread.id,
        file_name=f"{name_stem}.jpg",
        jpeg=jpeg.getvalue(),
        width=image.width,
        height=image.height,
        expires_at=get_current_time() + UNUSED_PHOTO_LIFETIME,
    )
    db.session.add(photo)
    db.session.commit()
    return photo


def attach_photo(thread: ChatThread, image_url: str) -> ChatPhoto:
    """Return the thread's upload at `image_url`, which is then kept."""
    try:
        photo_id = uuid.UUID(image_url.removeprefix("/chat/photos/"))
    except ValueError:
        raise NotFoundError from None
    photo = db.session.scalar(select(ChatPhoto).filter_by(id=photo_id, thread_id=thread.id))
    if photo is None:
        raise NotFoundError
    photo.expires_at = None
    return photo


def send_photo(photo_id: uuid.UUID, account_id: uuid.UUID | None) -> Response:
    """Answer with a photo of `account_id`, or of any account if it is None."""
    statement = select(ChatPhoto.jpeg, ChatPhoto.file_name).where(ChatPhoto.id == photo_id)
    if account_id:
        statement = statement.join(ChatThread).where(ChatThread.account_id == account_id)
    photo = db.session.execute(statement).first()
    if photo is None:
        raise NotFoundError
    response = send_file(io.BytesIO(photo.jpeg), "image/jpeg", download_name=photo.file_name)
    response.headers["Cache-Control"] = "private, max-age=86400"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
