// Crashlytics has no browser version.
export function startCrashReports(): void {}

export function reportError(_error: unknown): void {}
