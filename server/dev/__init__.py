"""Development settings, stand-ins and sample data. Production runs with this package deleted."""
