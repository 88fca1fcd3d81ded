import base64
import uuid

TUS_HEADERS = {"Tus-Resumable": "1.0.0"}


def post_upload(client, length, *, file_type="wav", **purpose):
    """`purpose` is jobId or sessionId. The default is a new job."""
    metadata = {"fileType": file_type, **(purpose or {"jobId": uuid.uuid4()})}
    encoded_metadata = ",".join(
        f"{key} {base64.b64encode(str(value).encode()).decode()}" for key, value in metadata.items()
    )
    headers = {**TUS_HEADERS, "Upload-Length": str(length), "Upload-Metadata": encoded_metadata}
    return client.post("/uploads", headers=headers)


def create_media_key(client, length, **options):
    return post_upload(client, length, **options)["Location"].rsplit("/", 1)[1]


def patch_chunk(client, media_key, offset, chunk, content_type="application/offset+octet-stream"):
    headers = {**TUS_HEADERS, "Upload-Offset": str(offset)}
    return client.patch(f"/uploads/{media_key}", chunk, content_type=content_type, headers=headers)


def head_upload(client, media_key):
    return client.head(f"/uploads/{media_key}", headers=TUS_HEADERS)
