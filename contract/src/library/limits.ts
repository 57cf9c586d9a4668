export const MAX_RECORDING_BYTES = 1024 ** 3;
export const MAX_RECORDING_HOURS = 4;
export const MAX_PROMPT_LENGTH = 10_000;
