import type { Lookup } from '@/domain/common/collections';

/** A map with a few of its values replaced. Copying it instead would make a tap slower the larger the team. */
export class Overlay<Value> implements Lookup<Value> {
  constructor(
    private readonly base: ReadonlyMap<string, Value>,
    private readonly replaced: ReadonlyMap<string, Value>,
  ) {}

  get(id: string): Value | undefined {
    return this.replaced.get(id) ?? this.base.get(id);
  }

  has(id: string): boolean {
    return this.base.has(id);
  }

  values(): Value[] {
    return Array.from(this.base, ([id, value]) => this.replaced.get(id) ?? value);
  }
}
