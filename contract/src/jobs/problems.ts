export const JOB_PROBLEMS = {
  job_not_started: { status: 409, detail: 'The job has not been started.' },
  job_started: { status: 409, detail: 'The job is already in progress.' },
  job_completed: { status: 409, detail: 'The job is already completed.' },
  job_not_completed: { status: 409, detail: 'The job is not completed.' },
  job_cancelled: { status: 409, detail: 'The job is cancelled.' },
  no_task_done: {
    status: 409,
    detail: 'At least one task must be done before the job is completed.',
  },
  image_too_large: {
    status: 413,
    detail: 'The image exceeds the limit of 20 MB or 60 megapixels.',
  },
  invalid_image: {
    status: 415,
    detail: 'The file is not a JPEG, PNG or WebP image.',
  },
} as const;
