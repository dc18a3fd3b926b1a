import { hash } from 'node:crypto';

/** A seeded generator. Each `label` has its own sequence, so concurrency does not change an order's plan. */
export class Random {
  private counter = 0;

  constructor(
    private readonly seed: number,
    private readonly label: string,
  ) {}

  /** From `min` to `max`, both included. */
  nextInteger(min: number, max: number) {
    return min + Math.floor(this.nextFraction() * (max - min + 1));
  }

  nextBoolean(probability: number) {
    return this.nextFraction() < probability;
  }

  pickOne<Value>(values: readonly Value[]) {
    return values[this.nextInteger(0, values.length - 1)] as Value;
  }

  pickWeighted<Key extends string>(weights: Record<Key, number>) {
    const entries = Object.entries<number>(weights);
    return this.pickOne(entries.flatMap(([key, weight]) => Array<Key>(weight).fill(key as Key)));
  }

  private nextFraction() {
    this.counter += 1;
    return hash('sha256', `${this.seed}:${this.label}:${this.counter}`, 'buffer').readUInt32BE() / 2 ** 32;
  }
}
