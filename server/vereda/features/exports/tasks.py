from vereda import jobs
from vereda.features.exports import service
from vereda.models.export import ExportJob
from vereda.worker import register_task


@register_task("export_job.run")
def run_export(job_id: str) -> None:
    jobs.run_job(ExportJob, job_id, service.write_export_file)


@register_task("export_job.enqueue_stalled", interval=jobs.RETRY_INTERVAL)
def enqueue_stalled_exports() -> None:
    jobs.enqueue_stalled_jobs(ExportJob)


@register_task("export_job.delete_expired", interval=jobs.CLEANUP_INTERVAL)
def delete_expired_exports() -> None:
    jobs.delete_expired_jobs(ExportJob)
