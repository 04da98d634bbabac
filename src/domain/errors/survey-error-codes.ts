export const SURVEY_ERROR_STATUSES = {} as const;
