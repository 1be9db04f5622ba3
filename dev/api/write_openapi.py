import json

from dev.api.fakes.container import create_fake_integrations
from dev.api.settings import DATABASE_URL, REPOSITORY_ROOT, build_dev_settings
from gatepost.app import create_app


def main() -> None:
    settings = build_dev_settings(DATABASE_URL)
    app = create_app(settings, create_fake_integrations(settings))
    with app.app_context():
        document = json.dumps(app.spec, indent=2, sort_keys=True)
    (REPOSITORY_ROOT / "apps/api/openapi.json").write_text(f"{document}\n")


if __name__ == "__main__":
    main()
