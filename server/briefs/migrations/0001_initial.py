import uuid

import django.contrib.postgres.fields
import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("uploads", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Brief",
            fields=[
                ("write_times", models.JSONField(default=dict)),
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("updated_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("revision", models.PositiveBigIntegerField(default=0)),
                ("deleted", models.BooleanField(default=False)),
                (
                    "kind",
                    models.CharField(
                        choices=[("meeting", "Meeting"), ("document", "Document")], default="meeting", max_length=16
                    ),
                ),
                ("title", models.TextField(default="")),
                ("is_title_edited", models.BooleanField(default=False)),
                ("topic_key", models.TextField(default="")),
                ("source_language", models.CharField(default="en", max_length=16)),
                ("output_language", models.CharField(default="en", max_length=16)),
                ("unavailable_language", models.CharField(max_length=16, null=True)),
                ("shows_original", models.BooleanField(default=False)),
                ("line_edits", models.JSONField(default=dict)),
                (
                    "split_from",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="split_briefs",
                        to="briefs.brief",
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="%(class)ss",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="BriefContent",
            fields=[
                ("id", models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name="ID")),
                ("version", models.PositiveBigIntegerField()),
                ("language", models.CharField(max_length=16)),
                ("is_plain_language", models.BooleanField(default=False)),
                ("source_version", models.PositiveBigIntegerField(null=True)),
                ("sections", models.JSONField()),
                (
                    "brief",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="contents",
                        to="briefs.brief",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="QA",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("question", models.TextField()),
                ("answer", models.TextField()),
                ("is_answerable", models.BooleanField()),
                ("citations", models.JSONField(default=list)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "brief",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="answers", to="briefs.brief"
                    ),
                ),
            ],
            options={
                "ordering": ["created_at", "id"],
            },
        ),
        migrations.CreateModel(
            name="Session",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("title", models.TextField()),
                ("source_title", models.TextField()),
                (
                    "source_type",
                    models.CharField(
                        choices=[
                            ("recording", "Recording"),
                            ("audio", "Audio"),
                            ("pdf", "Pdf"),
                            ("docx", "Docx"),
                            ("txt", "Txt"),
                            ("photo", "Photo"),
                        ],
                        max_length=16,
                    ),
                ),
                ("file_type", models.CharField(max_length=8, null=True)),
                ("recorded_at", models.DateTimeField()),
                ("time_zone", models.CharField(max_length=64)),
                ("duration_sec", models.PositiveIntegerField(default=0)),
                ("page_count", models.PositiveIntegerField(null=True)),
                ("language", models.CharField(max_length=16)),
                ("merged_at", models.DateTimeField(null=True)),
                (
                    "brief",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="sessions", to="briefs.brief"
                    ),
                ),
                (
                    "upload",
                    models.OneToOneField(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="session",
                        to="uploads.upload",
                    ),
                ),
            ],
            options={
                "ordering": ["recorded_at", "id"],
            },
        ),
        migrations.CreateModel(
            name="Speaker",
            fields=[
                ("write_times", models.JSONField(default=dict)),
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("number", models.PositiveIntegerField()),
                ("name", models.TextField(null=True)),
                ("is_name_edited", models.BooleanField(default=False)),
                ("is_current_user", models.BooleanField(default=False)),
                (
                    "session",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="speakers", to="briefs.session"
                    ),
                ),
            ],
            options={
                "ordering": ["number", "id"],
            },
        ),
        migrations.CreateModel(
            name="Task",
            fields=[
                ("write_times", models.JSONField(default=dict)),
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("updated_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("revision", models.PositiveBigIntegerField(default=0)),
                ("deleted", models.BooleanField(default=False)),
                (
                    "source",
                    models.CharField(
                        choices=[("extracted", "Extracted"), ("manual", "Manual")], default="extracted", max_length=16
                    ),
                ),
                (
                    "edited_fields",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=16), default=list, size=None
                    ),
                ),
                ("edited_text", models.TextField(default="")),
                ("edited_owner", models.TextField(null=True)),
                ("edited_due_date", models.DateField(null=True)),
                ("done", models.BooleanField(default=False)),
                ("done_at", models.DateTimeField(null=True)),
                ("reminder_time", models.CharField(max_length=5, null=True)),
                (
                    "plan",
                    django.contrib.postgres.fields.ArrayField(base_field=models.TextField(), null=True, size=None),
                ),
                (
                    "brief",
                    models.ForeignKey(
                        null=True, on_delete=django.db.models.deletion.CASCADE, related_name="tasks", to="briefs.brief"
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="%(class)ss",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="TaskMention",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("text", models.TextField()),
                ("source_text", models.TextField()),
                ("owner", models.TextField(null=True)),
                ("deadline_expression", models.TextField(null=True)),
                ("due_date", models.DateField(null=True)),
                (
                    "segment_ids",
                    django.contrib.postgres.fields.ArrayField(base_field=models.UUIDField(), default=list, size=None),
                ),
                ("start_ms", models.PositiveIntegerField(null=True)),
                ("page", models.PositiveIntegerField(null=True)),
                ("spans", models.JSONField(default=list)),
                (
                    "owner_speaker",
                    models.ForeignKey(
                        null=True, on_delete=django.db.models.deletion.SET_NULL, related_name="+", to="briefs.speaker"
                    ),
                ),
                (
                    "session",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="mentions", to="briefs.session"
                    ),
                ),
                (
                    "task",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="mentions", to="briefs.task"
                    ),
                ),
            ],
            options={
                "ordering": ["session__recorded_at", "session_id", "start_ms", "id"],
            },
        ),
        migrations.CreateModel(
            name="TranscriptSegment",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("index", models.PositiveIntegerField()),
                ("start_ms", models.PositiveIntegerField(null=True)),
                ("end_ms", models.PositiveIntegerField(null=True)),
                ("page", models.PositiveIntegerField(null=True)),
                ("is_heading", models.BooleanField(default=False)),
                ("text", models.TextField()),
                ("english_text", models.TextField(null=True)),
                (
                    "session",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="segments",
                        to="briefs.session",
                    ),
                ),
                (
                    "speaker",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="segments",
                        to="briefs.speaker",
                    ),
                ),
            ],
            options={
                "ordering": ["index"],
            },
        ),
        migrations.AddIndex(
            model_name="brief",
            index=models.Index(fields=["user", "revision"], name="brief_change_feed"),
        ),
        migrations.AddConstraint(
            model_name="briefcontent",
            constraint=models.UniqueConstraint(fields=("brief", "is_plain_language"), name="one_content_per_style"),
        ),
        migrations.AddIndex(
            model_name="task",
            index=models.Index(fields=["user", "revision"], name="task_change_feed"),
        ),
        migrations.AddConstraint(
            model_name="transcriptsegment",
            constraint=models.UniqueConstraint(fields=("session", "index"), name="one_segment_per_index"),
        ),
    ]
