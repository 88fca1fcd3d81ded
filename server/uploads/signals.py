"""For the applications that `uploads` cannot import. Each is sent inside the transaction."""

from django.dispatch import Signal

# Arguments: upload. A receiver refuses the upload by raising ApiError.
upload_created = Signal()

# Arguments: upload. Sent with the last chunk, with the user locked.
upload_completed = Signal()
