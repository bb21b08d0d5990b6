import uuid

from flask import Response, request
from werkzeug.datastructures import FileStorage

from navo.accounts.authentication import create_user_blueprint, get_account_key, get_current_account
from navo.chat.models import ChatPhoto
from navo.chat.photos import MAX_UPLOAD_BYTES, send_photo, store_photo
from navo.chat.schemas import PhotoFileSchema, ThreadReferenceSchema, UploadedPhotoSchema
from navo.chat.threads import open_thread
from navo.extensions import limiter
from navo.lines.service import get_line

MULTIPART_OVERHEAD_BYTES = 4096
JPEG_SCHEMA = {"type": "string", "format": "binary"}

blueprint = create_user_blueprint("chat")


@blueprint.before_request
def allow_photo_size() -> None:
    request.max_content_length = MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.post("/chat/upload")
@limiter.limit("20/minute;200/day", key_func=get_account_key)
@blueprint.arguments(ThreadReferenceSchema, location="query", as_kwargs=True)
@blueprint.arguments(PhotoFileSchema, location="files", as_kwargs=True)
@blueprint.response(200, UploadedPhotoSchema)
def upload_chat_photo(msisdn: str, file: FileStorage) -> ChatPhoto:
    """Store a photo, whose `url` then goes in a message as `imageUrl`."""
    return store_photo(open_thread(get_line(get_current_account().id, msisdn)), file)


@blueprint.get("/chat/photos/<uuid:photo_id>")
@blueprint.response(200, JPEG_SCHEMA, content_type="image/jpeg")
def get_chat_photo(photo_id: uuid.UUID) -> Response:
    return send_photo(photo_id, get_current_account().id)
