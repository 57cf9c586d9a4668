export const MEGABYTE = 1024 * 1024;

export const JSON_BODY_BYTES = MEGABYTE;
export const SOCKET_MESSAGE_BYTES = 128 * 1024;
export const LONG_TEXT_CHARACTERS = 50_000;
