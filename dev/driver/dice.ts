import { createHash } from 'node:crypto';

/** Seeded chance. */
export class Dice {
  private rolls = 0;

  constructor(private readonly seed: string) {}

  private roll(): number {
    return createHash('md5').update(`${this.seed}:${this.rolls++}`).digest().readUInt32BE() / 2 ** 32;
  }

  chance(probability: number): boolean {
    return this.roll() < probability;
  }

  between(least: number, most: number): number {
    return least + Math.floor(this.roll() * (most - least + 1));
  }

  pick<const Item>(items: readonly [Item, ...Item[]]): Item;
  pick<const Item>(items: readonly Item[]): Item | undefined;
  pick<const Item>(items: readonly Item[]): Item | undefined {
    return items[this.between(0, items.length - 1)];
  }
}
