import type { BomPart } from './bom';
import { clipped } from './details';

/** What a row of the CAD API's BOM says about its configuration. */
export interface Configured {
  configuration: string | null;
  /** The stated configuration with its defaults filled in, which the row's name describes. */
  fullConfiguration: string | null;
  /** Where there are any, these are the real ones, and the two above are not. */
  distinctConfigurations?: string[] | null;
}

const SEPARATOR = '|';
const LENGTH = /(?<=^|[;:|])Length=([\d.]+(?:E[-+]?\d+)?)[+ ](\w+)/gi;
const UNITS_PER_INCH = new Map([
  ['meter', 0.0254],
  ['millimeter', 25.4],
  ['inch', 1],
]);

const distinctOf = ({ distinctConfigurations }: Configured): string[] =>
  [...new Set(distinctConfigurations)].sort();

export function realConfigurationsOf(source: Configured): string[] {
  const distinct = distinctOf(source);
  return distinct.length > 0 || !source.configuration ? distinct : [source.configuration];
}

/** Ends a part's id. The stated configuration comes first, so that a part saved under it alone is known again. */
export const configurationIdOf = (source: Configured): string =>
  [source.configuration ?? 'default', ...distinctOf(source)].join(SEPARATOR);

export const statedIdOf = ({ cadPartId }: BomPart): string => cadPartId.split(SEPARATOR)[0] ?? cadPartId;

/** Equal for a part before and after a change to its length. Null where it has none. */
export function idAtAnyLength({ cadPartId }: BomPart): string | null {
  const id = cadPartId.replace(LENGTH, 'Length');
  return id === cadPartId ? null : id;
}

/** In inches, to the thousandth, shortest first. */
function lengthsIn(configurations: string[]): number[] {
  const lengths = [...configurations.join(SEPARATOR).matchAll(LENGTH)].map(([, size, unit = '']) => {
    const inches = Number(size) / (UNITS_PER_INCH.get(unit) ?? NaN);
    // Rounding twice keeps 1.9375 from falling either way on the error in its metres.
    return Math.round(Number((inches * 1000).toFixed(4))) / 1000;
  });
  return [...new Set(lengths.filter((length) => length > 0))].sort((a, b) => a - b);
}

/** A name that gives the default length is corrected. A row of several lengths has no count for each, so it names them all. */
export function withRealLength(name: string, source: Configured): Pick<BomPart, 'name' | 'lengthInches'> {
  const lengths = lengthsIn(realConfigurationsOf(source));
  const lengthInches = lengths.length === 1 ? (lengths[0] ?? null) : null;
  const [stated] = lengthsIn([source.fullConfiguration ?? source.configuration ?? '']);
  if (lengths.length === 0 || lengthInches === stated) return { name, lengthInches };

  const real = lengths.map((length) => `${length}"`).join(' and ');
  const sizes = [...name.matchAll(/(?<![\d./-])(\d*\.?\d+)"/g)].filter(([, size]) => Number(size) === stated);
  const size = sizes.length === 1 ? sizes[0] : undefined;
  const corrected = size
    ? name.slice(0, size.index) + real + name.slice(size.index + size[0].length)
    : `${name} (${real} long)`;
  return { name: clipped(corrected), lengthInches };
}
