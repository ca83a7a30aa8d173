# One image for the API, the stream, the workers, beat and the `flask` commands.
FROM python:3.11-slim-bookworm AS packages
RUN pip install --no-cache-dir "poetry>=2.2,<3"
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --compile --no-interaction

FROM python:3.11-slim-bookworm
ENV PATH=/app/.venv/bin:$PATH PYTHONUNBUFFERED=1
WORKDIR /app
COPY --from=packages /app/.venv .venv
COPY pyproject.toml wsgi.py ./
COPY deploy deploy
COPY migrations migrations
COPY vereda vereda
RUN python -m compileall -q vereda && useradd --system vereda
USER vereda
EXPOSE 8000
CMD ["gunicorn", "--config", "deploy/gunicorn_api.py", "--bind", "0.0.0.0:8000"]
