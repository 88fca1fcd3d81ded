"""The life of a job, whatever it computes: submission, scheduling, recovery and clean-up."""
