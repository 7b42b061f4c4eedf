import { classify } from './classify';

const NAMES = {
  hardware: [
    'Socket head cap screw #10-32 x 0.5',
    'Nylon insert lock nut M4',
    'Flat washers',
    'hex nut_ai',
    'Washer type B',
    '3/16" Aluminum Rivet (0.25" grip)',
    'DIN 912 M3 x 8',
    '1/4-20 x 1.5 SHCS',
  ],
  cots: [
    '90T 5mm HTD Belt 9mm Wide',
    '#25 Chain, 84 links',
    'Flanged bearing',
    'Drive motor',
    'Kraken X60',
    'Coupler_6408K11_hub',
  ],
  custom: [
    'Motor plate',
    'Belt tensioner',
    'Bearing block',
    'Nut strip',
    'Chain guard',
    'Mount for motor',
    'Printed washer',
    'Walnut',
  ],
};

test.each(Object.entries(NAMES).flatMap(([kind, names]) => names.map((name) => [name, kind])))(
  'by its name alone, %s is %s',
  (name, classification) => {
    expect(classify({ name, partNumber: null, vendor: null, material: null, stated: '' })).toBe(
      classification,
    );
  },
);
