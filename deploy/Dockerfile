# The build context is server/.
FROM python:3.11-slim AS build
RUN pip install --no-cache-dir poetry==2.5.4 && python -m venv /opt/navo
ENV VIRTUAL_ENV=/opt/navo
WORKDIR /source
COPY pyproject.toml poetry.lock ./
RUN poetry install --only main --no-root --compile
COPY migrations migrations
COPY navo navo
RUN poetry build --format wheel && /opt/navo/bin/pip install --no-deps dist/*.whl

FROM python:3.11-slim
RUN useradd --system --create-home navo
COPY --from=build /opt/navo /opt/navo
ENV PATH=/opt/navo/bin:$PATH
USER navo
WORKDIR /home/navo
CMD ["gunicorn", "--config=python:navo.gunicorn_config", "--bind=0.0.0.0:8000", "navo.wsgi:app"]
