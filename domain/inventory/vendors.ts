/** Catalog ids are made from these keys, so an entry can be added but never changed. */
const OTHER_SPELLINGS = new Map([
  ['westcoastproducts', 'wcp'],
  ['wcproducts', 'wcp'],
  ['revrobotics', 'rev'],
  ['thethriftybot', 'ttb'],
  ['thriftybot', 'ttb'],
  ['swervedrivespecialties', 'sds'],
  ['vexpro', 'vex'],
  ['vexrobotics', 'vex'],
  ['ctrelectronics', 'ctre'],
  ['mcmastercarr', 'mcmaster'],
]);

/** The same for every way of writing one vendor's name: "WCP", "West Coast Products". */
export function vendorKey(vendor: string): string {
  const letters = vendor
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
  return OTHER_SPELLINGS.get(letters) ?? letters;
}
