import django.contrib.postgres.fields
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("briefs", "0001_initial"),
    ]

    operations = [
        migrations.AddField(
            model_name="qa",
            name="source_answer",
            field=models.TextField(default=""),
        ),
        migrations.AddField(
            model_name="task",
            name="source_plan",
            field=django.contrib.postgres.fields.ArrayField(base_field=models.TextField(), null=True, size=None),
        ),
    ]
