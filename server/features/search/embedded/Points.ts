import { copiedInto, roomFor } from '#server/features/search/columns';
import type { Point } from '#src/utils/rules/place/distance';

/** Numbered points in one flat array. As objects, each of their coordinates would lie somewhere else in memory. */
export class Points {
  size = 0;
  private xyz = new Float64Array(0);

  add({ x, y, z }: Point): number {
    if (3 * this.size === this.xyz.length) this.xyz = copiedInto(new Float64Array(3 * roomFor(this.size)), this.xyz);
    this.xyz.set([x, y, z], 3 * this.size);
    return this.size++;
  }

  at(number: number): Point {
    const { xyz } = this;
    return { x: xyz[3 * number], y: xyz[3 * number + 1], z: xyz[3 * number + 2] };
  }
}
