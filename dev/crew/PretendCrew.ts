import { setTimeout as sleep } from 'node:timers/promises';
import { isAxiosError } from 'axios';
import { compact } from 'es-toolkit';
import { WORKERS } from '../demo/content/workers';
import { TEST_LOGINS } from '../demo/testLogins';
import { CrewMember } from './CrewMember';
import { ensureVisibleJob } from './ensureVisibleJob';

/** The test cleaner is no member, so a job that is theirs alone is never touched. */
const CREW = Object.values(WORKERS).filter(
  ({ email }) => email !== TEST_LOGINS.cleaner.email,
);

/** Rethrows a refusal. A request without a response is repeated in the next round. */
function tolerateRestart(error: unknown): true {
  if (isAxiosError(error) && error.response === undefined) {
    return true;
  }
  throw error;
}

/** A demo worker may have been deactivated, or have changed their password. */
function tolerateRefusedSignIn(error: unknown): null {
  if (isAxiosError(error) && (error.status === 401 || error.status === 403)) {
    return null;
  }
  throw error;
}

/** Works through the demo company's jobs of today, one member's step at a time. */
export class PretendCrew {
  private shift?: AbortController;

  constructor(
    private readonly apiUrl: string,
    /** Called when the crew stops by itself. */
    private readonly onStop: () => void,
    private readonly stepIntervalMs = 2000,
  ) {}

  setWorking(isWorking: boolean): void {
    if (!isWorking) {
      this.shift?.abort();
      this.shift = undefined;
    } else if (this.shift === undefined) {
      this.shift = new AbortController();
      void this.runShift(this.shift.signal);
    }
  }

  private async runShift(signal: AbortSignal): Promise<void> {
    try {
      await ensureVisibleJob(this.apiUrl);
      await this.workUntilIdle(await this.signInMembers(), signal);
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      console.warn(`The pretend crew stopped: ${String(error)}`);
    }
    this.shift = undefined;
    this.onStop();
  }

  private async signInMembers(): Promise<CrewMember[]> {
    const members = await Promise.all(
      CREW.map(worker =>
        CrewMember.signIn(this.apiUrl, worker).catch(tolerateRefusedSignIn),
      ),
    );
    return compact(members);
  }

  private async workUntilIdle(
    members: CrewMember[],
    signal: AbortSignal,
  ): Promise<void> {
    let hasWorked = true;
    while (hasWorked) {
      hasWorked = false;
      for (const member of members) {
        await sleep(this.stepIntervalMs, undefined, { signal });
        hasWorked =
          (await member.performNextStep().catch(tolerateRestart)) || hasWorked;
      }
    }
  }
}
