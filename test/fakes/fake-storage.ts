import type { FileStorage } from '@/services/file-storage';

export class FakeStorage implements FileStorage {
  isFailing = false;
  writeCount = 0;

  constructor(public text: string | null = null) {}

  readText(): string | null {
    if (this.isFailing) throw new Error('Simulated read error');
    return this.text;
  }

  writeText(text: string): void {
    if (this.isFailing) throw new Error('Simulated write error');
    this.text = text;
    this.writeCount += 1;
  }
}
