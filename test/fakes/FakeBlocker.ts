import type { Blocker } from '@/types/blocker';

type BlockerMethod = Exclude<keyof Blocker, 'isSupported'>;

export class FakeBlocker implements Blocker {
  isSupported = true;
  authorization: 'grant' | 'deny' = 'grant';
  /** Methods that throw instead of taking effect. */
  readonly failingMethods = new Set<BlockerMethod>();
  /** The token that the picker returns. Null is an empty selection. */
  pickerResult: string | null = 'selection-token';

  readonly calls: BlockerMethod[] = [];
  shieldedToken: string | null = null;
  scheduledEndMs: number | null = null;

  get isShielded(): boolean {
    return this.shieldedToken !== null;
  }

  async requestAuthorization(): Promise<boolean> {
    this.recordCall('requestAuthorization');
    return this.authorization === 'grant';
  }

  async pickSelection(): Promise<string | null> {
    this.recordCall('pickSelection');
    return this.pickerResult;
  }

  async apply(token: string): Promise<void> {
    this.recordCall('apply');
    this.shieldedToken = token;
  }

  async clear(): Promise<void> {
    this.recordCall('clear');
    this.shieldedToken = null;
    this.scheduledEndMs = null;
  }

  async scheduleEnd(atMs: number): Promise<void> {
    this.recordCall('scheduleEnd');
    this.scheduledEndMs = atMs;
  }

  private recordCall(method: BlockerMethod): void {
    this.calls.push(method);
    if (this.failingMethods.has(method)) throw new Error(`Injected failure: Blocker.${method}`);
  }
}
