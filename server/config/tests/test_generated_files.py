from django.core.management import call_command

from config.settings.environment import SERVER_DIRECTORY


def test_openapi_file_is_current_and_has_no_warnings(tmp_path):
    generated_path = tmp_path / "openapi.yaml"

    call_command("spectacular", "--validate", "--fail-on-warn", file=generated_path)

    is_current = generated_path.read_bytes() == (SERVER_DIRECTORY / "openapi.yaml").read_bytes()
    assert is_current, "Run: manage.py spectacular --file openapi.yaml"


def test_migrations_are_current(db, capsys):
    call_command("makemigrations", "--dry-run", "--no-input")

    assert "No changes detected" in capsys.readouterr().out
