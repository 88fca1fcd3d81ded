"""Plans, entitlements and the run ledger."""
