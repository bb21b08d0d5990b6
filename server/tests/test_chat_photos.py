import io
from datetime import timedelta

import pytest
from PIL import ExifTags, Image

from navo.chat.tasks import purge_unused_photos
from tests.support.chat import send_message
from tests.support.users import send_operator_request


def encode_image(size=(40, 20), image_format="JPEG", mode="RGB", **options):
    content = io.BytesIO()
    Image.new(mode, size).save(content, image_format, **options)
    return content.getvalue()


def upload_photo(user, content=None, file_name="фото.jpg"):
    data = {"file": (io.BytesIO(content or encode_image()), file_name)}
    return user.post("/chat/upload", data=data, query_string={"msisdn": user.msisdn})


def test_photo_is_turned_upright_and_loses_its_metadata(user):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Private camera"})
    url = upload_photo(user, encode_image(exif=exif, comment="Private note")).json["url"]

    content = user.get(url).data

    assert Image.open(io.BytesIO(content)).size == (20, 40)
    assert b"Private" not in content


def test_type_is_identified_by_content(user):
    assert upload_photo(user, encode_image(image_format="PNG"), "notes.txt").status_code == 200


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"<svg onload=alert(1)>", "photo_invalid"),
        (encode_image((900, 900))[:700], "photo_invalid"),
        (encode_image((6000, 6000), "PNG", "1"), "photo_too_large"),
        (b"0" * 6_000_000, "too_large"),
    ],
    ids=["not an image", "truncated", "too many pixels", "too many bytes"],
)
def test_bad_file_is_refused(user, content, expected_code):
    assert upload_photo(user, content).json["code"] == expected_code


def test_photo_is_served_only_to_its_owner_and_the_operator(app, client, user, other_user):
    url = upload_photo(user).json["url"]

    responses = [
        client.get(url),
        other_user.get(url),
        send_operator_request(app, "GET", f"/operator{url}"),
    ]

    assert [response.status_code for response in responses] == [401, 404, 200]


def test_photo_of_another_account_cannot_be_sent(connect_socket, user, other_user):
    url = upload_photo(user).json["url"]

    result = send_message(connect_socket(other_user.access_token), other_user, "", imageUrl=url)

    assert result["error"]["code"] == "not_found"


def test_only_unused_photos_are_purged(clock, connect_socket, user):
    urls = [upload_photo(user).json["url"] for _ in range(2)]
    send_message(connect_socket(user.access_token), user, "", imageUrl=urls[0])
    clock.shift(timedelta(days=2))

    purge_unused_photos.delay()

    assert [user.get(url).status_code for url in urls] == [200, 404]
