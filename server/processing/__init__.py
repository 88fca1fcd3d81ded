"""Jobs: the endpoints that start them, the stages that run them and their events. See docs/jobs.md."""
