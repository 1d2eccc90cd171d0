// Inclusive ranges that forms and importers both enforce.
export const ACTIVITY_DURATION_SEC = { min: 60, max: 86_400 };
export const FTP_W = { min: 50, max: 600 };
export const WEIGHT_KG = { min: 30, max: 200 };
export const MAX_RPE = 10;
export const MAX_NOTES_LENGTH = 5000;

// Import limits. Sizes are measured after decompression.
export const MAX_FIT_FILE_BYTES = 50 * 1024 * 1024;
export const MAX_ARCHIVE_ENTRY_COUNT = 200_000;
export const MAX_ARCHIVE_NESTING_DEPTH = 2;
