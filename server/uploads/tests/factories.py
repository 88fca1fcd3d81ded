from uploads.models import Upload
from uploads.storage import write_chunk


def create_upload(user, content=b"0123456789", *, file_type="wav", chunk_size=2 * 1024 * 1024, **fields):
    """Stores `content` as a complete upload."""
    upload = Upload(user=user, file_type=file_type, length=len(content), **fields)
    while not upload.is_complete:
        chunk = content[upload.offset : upload.offset + chunk_size]
        write_chunk(upload, chunk)
        upload.chunk_offsets.append(upload.offset)
        upload.offset += len(chunk)
    upload.save()
    return upload
