import type { LocationFix } from "@/device/location";
import type { Services } from "@/features/session/services";
import { SECOND_MS } from "@/lib/dates";
import { logError } from "@/lib/errorLog";
import { waitWithTimeout } from "@/lib/waitWithTimeout";

/** Android ends a run of the task after 15 s. */
const UPLOAD_TIMEOUT_MS = 10 * SECOND_MS;

async function handleFixes(
  { device, preferenceManager, sessionManager }: Services,
  fixes: LocationFix[],
): Promise<void> {
  if (!preferenceManager.state.getState().loaded) await preferenceManager.loadPreferences();
  const session = await sessionManager.restoreSession();
  if (!session) return device.location.stopBackgroundUpdates();

  await session.tracker.recordFixes("background", fixes);
  // Also when no ping was due: retry timers do not fire between runs of the task.
  await waitWithTimeout(session.sync.uploadPending(), UPLOAD_TIMEOUT_MS);
}

/** Call while the entry module loads. The system may start the process for this task alone. */
export function defineLocationTask(services: Services): void {
  services.device.location.defineBackgroundTask((fixes) =>
    handleFixes(services, fixes).catch(logError),
  );
}
