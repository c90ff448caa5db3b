from jukepin.errors import ApiError


class ScheduleOverlapError(ApiError):
    status_code = 422
    code = "schedule_overlap"
