"""The requests of a syncing device."""

from datetime import timedelta

from django.utils import timezone


def put_changes(client, path, *, minutes_ago=0, **changes):
    return client.put(path, {"updatedAt": timezone.now() - timedelta(minutes=minutes_ago), **changes})


def put_brief(client, brief_id, **changes):
    return put_changes(client, f"/briefs/{brief_id}", **changes)


def put_task(client, task_id, **changes):
    return put_changes(client, f"/tasks/{task_id}", **changes)


def put_snapshot(client, snapshot, **changes):
    return put_brief(client, snapshot["brief"]["id"], snapshot=snapshot, **changes)


def get_changes(client, since=""):
    return client.get("/sync", {"since": since}).json()


def get_all_pages(client):
    pages = [get_changes(client)]
    while pages[-1]["hasMore"]:
        pages.append(get_changes(client, pages[-1]["since"]))
    return pages


def download_snapshot(client):
    """The user's only brief, as a device stores it."""
    page = get_changes(client)
    [brief] = page["briefs"]
    transcripts = [client.get(f"/sessions/{session['id']}/transcript").json() for session in brief["sessions"]]
    return {"brief": brief, "tasks": page["tasks"], "transcripts": transcripts}
