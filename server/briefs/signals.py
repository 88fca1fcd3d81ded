"""For the applications that `briefs` cannot import. Each is sent inside the transaction, with the user locked."""

from django.dispatch import Signal

# Arguments: brief, which is now a tombstone.
brief_deleted = Signal()

# Arguments: session, source_brief, target_brief. When a deletion spares a session, this precedes brief_deleted.
session_moved = Signal()
