"""What every Django application here shares: errors, serializer fields and conflict resolution."""
