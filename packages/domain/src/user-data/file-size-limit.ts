/** The limit for a backup or an import, in the decimal megabytes that file pickers show. */
export const MAX_FILE_SIZE_MB = 100;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1_000_000;
