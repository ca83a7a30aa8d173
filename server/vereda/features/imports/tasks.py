from vereda import jobs
from vereda.features.imports.execution import execute_import
from vereda.models.import_job import ImportJob
from vereda.worker import register_task


@register_task("import_job.run")
def run_import(job_id: str) -> None:
    jobs.run_job(ImportJob, job_id, execute_import)


@register_task("import_job.enqueue_stalled", interval=jobs.RETRY_INTERVAL)
def enqueue_stalled_imports() -> None:
    jobs.enqueue_stalled_jobs(ImportJob)


@register_task("import_job.delete_expired", interval=jobs.CLEANUP_INTERVAL)
def delete_expired_imports() -> None:
    jobs.delete_expired_jobs(ImportJob)
