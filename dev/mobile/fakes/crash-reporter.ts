import type { CrashReporter } from "@/lib/device-services";

export const fakeCrashReporter: CrashReporter = {
  recordError: (error) => console.error("Crash report:", error),
};
