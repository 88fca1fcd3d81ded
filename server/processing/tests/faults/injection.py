"""A test switches a fault on by creating a file in FAULT_DIRECTORY, which the cluster's processes look for."""

import errno
import os
import time
from pathlib import Path

from django.core.files.base import ContentFile
from django.core.files.storage import FileSystemStorage


def get_flag_path(name):
    return Path(os.environ["FAULT_DIRECTORY"], name)


def pause_at(breakpoint_name):
    """Writes the process id into the flag file, and waits until the test deletes that file."""
    flag_path = get_flag_path(breakpoint_name)
    if flag_path.exists():
        flag_path.write_text(str(os.getpid()))
    while flag_path.exists():
        time.sleep(0.05)


class FillableStorage(FileSystemStorage):
    """Fails halfway through a file as a full disk does. A real small file system would need root to mount."""

    def save(self, name, content, max_length=None):
        if get_flag_path("disk_full").exists():
            super().save(name, ContentFile(content.read(content.size // 2)))
            raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))
        return super().save(name, content, max_length)
