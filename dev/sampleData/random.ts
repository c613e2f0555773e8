import { randomLcg } from 'd3-random';

export interface Random {
  drawBetween(min: number, max: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<const Item>(items: readonly [Item, ...Item[]]): Item;
  drawId(): string;
}

export function createRandom(seed: number): Random {
  const drawFraction = randomLcg(seed);
  const drawIndex = (length: number): number => Math.floor(drawFraction() * length);
  return {
    drawBetween: (min, max) => min + drawFraction() * (max - min),
    drawBoolean: (probability) => drawFraction() < probability,
    drawItem: (items) => items[drawIndex(items.length)] ?? items[0],
    drawId: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => drawIndex(16).toString(16)),
  };
}
