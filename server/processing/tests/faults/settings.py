"""Production settings with quicker recovery, and the hooks that inject faults."""

from config.settings import *

STEP_LEASE_SECONDS = 4
CELERY_BEAT_SCHEDULE["recover_stalled_jobs"]["schedule"] = 1

STAGE_HANDLERS = "processing.tests.faults.worker_hooks.HANDLERS"
STORAGES["default"]["BACKEND"] = "processing.tests.faults.injection.FillableStorage"
