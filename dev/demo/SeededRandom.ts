import { unsafeUniformIntDistribution, xoroshiro128plus, type RandomGenerator } from 'pure-rand';

export class SeededRandom {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
  }

  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number {
    return unsafeUniformIntDistribution(min, max, this.generator);
  }

  getBoolean(truePercentage: number): boolean {
    return this.getInteger(1, 100) <= truePercentage;
  }

  pickElement<T>(elements: readonly T[]): T {
    return elements[this.getInteger(0, elements.length - 1)] as T;
  }

  generateId(): string {
    const getHexDigit = (): string => this.getInteger(0, 15).toString(16);
    return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, getHexDigit);
  }
}
