# The build context is apps/api.
FROM python:3.11-slim AS build
RUN pip install --no-cache-dir "poetry>=2.2,<3" && python -m venv /opt/gatepost
WORKDIR /source
COPY pyproject.toml poetry.lock ./
RUN VIRTUAL_ENV=/opt/gatepost poetry install --only main --no-root
COPY gatepost gatepost
RUN /opt/gatepost/bin/pip install --no-cache-dir --no-deps .

FROM python:3.11-slim
COPY --from=build /opt/gatepost /opt/gatepost
RUN useradd --system --create-home --home-dir /var/lib/gatepost gatepost
ENV PATH=/opt/gatepost/bin:$PATH UPLOAD_DIRECTORY=/var/lib/gatepost/uploads
USER gatepost
WORKDIR /var/lib/gatepost
