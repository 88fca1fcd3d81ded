"""For the applications that `accounts` cannot import. Each is sent inside the transaction, with the users locked."""

from django.dispatch import Signal

# Arguments: guest, account. A receiver moves the guest's rows to the account.
guest_transferred = Signal()

# Arguments: user. Sent before the user's rows are deleted by cascade.
account_deleting = Signal()
