import type { KeyValueStore } from '@/types/keyValueStore';

export class FakeKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();
  shouldFailWrites = false;

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.assertWritable();
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.assertWritable();
    this.items.delete(key);
  }

  async clear(): Promise<void> {
    this.assertWritable();
    this.items.clear();
  }

  private assertWritable(): void {
    if (this.shouldFailWrites) throw new Error('Injected failure: key-value store write');
  }
}
