export const PROJECT_ERROR_STATUSES = {} as const;
