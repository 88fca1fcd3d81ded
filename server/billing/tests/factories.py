import uuid

from billing.services.ledger import charge_run, reserve_run


def spend_runs(user, run_count):
    """Returns the ids of the charged jobs."""
    job_ids = [uuid.uuid4() for _ in range(run_count)]
    for job_id in job_ids:
        reserve_run(user=user, job_id=job_id)
        charge_run(job_id=job_id)
    return job_ids
