"""The server as an operator installs it: in a clean environment, behind a real nginx.

The package is a freshly built wheel, or the pip requirement in GATEPOST_REQUIREMENT.
"""

import getpass
import os
import secrets
import socket
import subprocess
import sys
from contextlib import contextmanager
from functools import partial
from queue import Queue
from uuid import uuid4

import pytest
import requests
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message
from requests.adapters import HTTPAdapter, Retry

from dev.api.databases import build_database_url, connect_to_server, drop_database
from dev.api.settings import REDIS_URL, REPOSITORY_ROOT, get_database_name

DEPLOY_DIRECTORY = REPOSITORY_ROOT / "deploy"


class QueueHandler(Message):
    def __init__(self):
        super().__init__()
        self.messages = Queue()

    def handle_message(self, message):
        self.messages.put(message)


class Client(requests.Session):
    def __init__(self, base_url, certificate_path):
        super().__init__()
        self.base_url = base_url
        self.verify = str(certificate_path)
        self.trust_env = False
        # nginx can still be starting.
        self.mount(base_url, HTTPAdapter(max_retries=Retry(connect=10, backoff_factor=0.1)))

    def request(self, method, path, **options):
        return super().request(method, self.base_url + path, timeout=60, **options)

    def wait_until_healthy(self, path):
        retry = Retry(total=180, backoff_factor=0.1, backoff_max=1, status_forcelist=[502, 503])
        self.mount(self.base_url, HTTPAdapter(max_retries=retry))
        return self.get(path)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as probe:
        return probe.getsockname()[1]


@contextmanager
def run_process(command, **options):
    with subprocess.Popen(command, **options) as process:
        try:
            yield
        finally:
            process.terminate()


@pytest.fixture(scope="session")
def deployment_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("deployment")


@pytest.fixture(scope="session")
def bin_directory(deployment_directory):
    requirement = os.environ.get("GATEPOST_REQUIREMENT")
    if requirement is None:
        build_command = [
            "poetry",
            "-P",
            "apps/api",
            "build",
            "--format=wheel",
            f"--output={deployment_directory}",
        ]
        subprocess.run(build_command, cwd=REPOSITORY_ROOT, check=True)
        [requirement] = deployment_directory.glob("*.whl")
    subprocess.run([sys.executable, "-m", "venv", deployment_directory / "venv"], check=True)
    subprocess.run(
        [deployment_directory / "venv/bin/pip", "install", "--quiet", requirement], check=True
    )
    return deployment_directory / "venv/bin"


@pytest.fixture(scope="session")
def create_empty_database():
    urls = []

    def create_database():
        name = f"gatepost_deployment_{secrets.token_hex(4)}"
        with connect_to_server() as connection:
            connection.exec_driver_sql(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")
        urls.append(build_database_url(name))
        return urls[-1]

    yield create_database
    for url in urls:
        drop_database(url)


@pytest.fixture(scope="session")
def smtp_server():
    controller = Controller(QueueHandler(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="session")
def environment(deployment_directory, bin_directory, create_empty_database, smtp_server):
    database_url = create_empty_database()
    return {
        "PATH": f"{bin_directory}:{os.environ['PATH']}",
        "DATABASE_URL": database_url,
        "REDIS_URL": REDIS_URL,
        "REDIS_KEY_PREFIX": get_database_name(database_url),
        "SECRET_KEY": secrets.token_hex(32),
        "PUBLIC_URL": f"https://127.0.0.1:{find_free_port()}",
        "BIND_ADDRESS": f"127.0.0.1:{find_free_port()}",
        "TRUSTED_PROXY_COUNT": "1",
        "UPLOAD_DIRECTORY": str(deployment_directory / "uploads"),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "SMTP_FROM": "gate@example.com",
    }


@pytest.fixture(scope="session")
def api_server(deployment_directory, environment):
    options = {"cwd": deployment_directory, "env": environment}
    subprocess.run(["gatepost", "migrate"], check=True, **options)
    estate_options = "--name=Cedar --currency=NGN --timezone=Africa/Lagos --country=NG"
    manager_options = "--manager-name=Ngozi --manager-email=manager@example.com"
    subprocess.run(
        f"gatepost create-estate {estate_options} {manager_options}".split(), check=True, **options
    )
    with (
        (deployment_directory / "api.log").open("w") as log_file,
        run_process(
            ["gunicorn", "--config", DEPLOY_DIRECTORY / "gunicorn.conf.py"],
            stderr=log_file,
            **options,
        ),
        run_process(
            ["celery", "--app=gatepost.wsgi:celery", "worker", "--concurrency=2"], **options
        ),
        run_process(["celery", "--app=gatepost.wsgi:celery", "beat"], **options),
    ):
        yield


def write_nginx_config(nginx_directory, environment):
    """Wrap the shipped file in a main configuration, with this run's ports and paths."""
    site = (DEPLOY_DIRECTORY / "nginx.conf").read_text()
    for shipped_value, value in {
        "127.0.0.1:8000": environment["BIND_ADDRESS"],
        "listen 80": f"listen 127.0.0.1:{find_free_port()}",
        "listen 443": f"listen {environment['PUBLIC_URL'].removeprefix('https://')}",
        "/etc/gatepost/tls": str(nginx_directory),
        "/var/log/nginx": str(nginx_directory),
    }.items():
        site = site.replace(shipped_value, value)
    temporary_paths = "".join(
        f"{kind}_temp_path {nginx_directory}/{kind};"
        for kind in ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"]
    )
    main_options = (
        f"daemon off; user {getpass.getuser()}; pid {nginx_directory}/nginx.pid; events {{}}"
    )
    (nginx_directory / "nginx.conf").write_text(
        f"{main_options} http {{ {temporary_paths}\n{site} }}"
    )


@contextmanager
def run_nginx(nginx_directory, environment):
    """Yield a function that creates a client of this nginx."""
    certificate_command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=gatepost "
        "-addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem"
    )
    subprocess.run(certificate_command.split(), cwd=nginx_directory, check=True)
    write_nginx_config(nginx_directory, environment)
    with run_process(
        [
            "nginx",
            "-e",
            nginx_directory / "error.log",
            "-c",
            nginx_directory / "nginx.conf",
        ]
    ):
        yield partial(Client, environment["PUBLIC_URL"], nginx_directory / "fullchain.pem")


@pytest.fixture(scope="session")
def create_client(deployment_directory, environment, api_server):
    with run_nginx(deployment_directory, environment) as build_client:
        build_client().wait_until_healthy("/health/ready")
        yield build_client


@pytest.fixture
def stopped_api_client(tmp_path):
    """A client of a second nginx, whose upstream is a port that refuses connections."""
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        addresses = {
            "BIND_ADDRESS": f"127.0.0.1:{closed_socket.getsockname()[1]}",
            "PUBLIC_URL": f"https://127.0.0.1:{find_free_port()}",
        }
        with run_nginx(tmp_path, addresses) as build_client:
            yield build_client()


@pytest.fixture(scope="session")
def clients(create_client, smtp_server):
    """A client for each role, signed in with the code from an e-mail."""

    def create_session(role):
        client, identifier = create_client(), f"{role}@example.com"
        client.post("/auth/request-code", json={"identifier": identifier})
        code = smtp_server.handler.messages.get(timeout=30).get_payload()[:6]
        response = client.post(
            "/auth/verify", json={"identifier": identifier, "code": code, "deviceId": role}
        )
        client.headers["Authorization"] = f"Bearer {response.json()['token']}"
        return client

    manager = create_session("manager")
    unit_id = manager.post("/units", json={"id": str(uuid4()), "label": "B12"}).json()["id"]
    for role, phone in [("resident", "08035550142"), ("guard", "08035550101")]:
        identity = {"name": role, "phone": phone, "email": f"{role}@example.com"}
        manager.post(
            "/users", json={"id": str(uuid4()), "role": role, "unitId": unit_id, **identity}
        )
    return {"manager": manager} | {role: create_session(role) for role in ["resident", "guard"]}
