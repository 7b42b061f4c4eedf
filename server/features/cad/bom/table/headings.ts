import type { BomField } from '@/domain/cad/bomFile';
import { anyHeadingOf } from '@/server/core/spreadsheets/headings';

const list = (headings: string): string[] => headings.trim().split(/\s*,\s*/);

const PART_NUMBER = list(`
  Part number, Part no, Part #, Part num, Part nr, P/N, Part ID, Part code, Drawing number, Drawing no, SKU
`);

/** The headings that each field goes by, best first. Quantities, steps and multipliers go by the patterns below. */
export const HEADINGS = {
  name: list(`
    Part name, Name, Component name, Item name, Product name, Component, Part, Components, Parts, Item, Items,
    Product, Part/Item, Item/Part, Name/Description, Title, File name, SW-File Name, Document name
  `),
  partNumber: PART_NUMBER,
  // A second part number column is the vendor's.
  vendorNumber: [
    ...['Vendor', 'Supplier', 'Manufacturer', 'Mfr', 'Mfg', 'McMaster'].flatMap((whose) =>
      [...PART_NUMBER, 'number', 'no', '#', 'code'].map((what) => `${whose} ${what}`),
    ),
    ...list(
      'Vendor’s number, MPN, Catalog number, Catalog #, Product number, Model number, Order code, Stock number, Article number',
    ),
    ...PART_NUMBER,
  ],
  description: list('Description, Desc, Part description, Item description'),
  material: list(
    'Material, Materials, Material name, Material type, Raw material, Stock material, SW-Material',
  ),
  vendor: list(`
    Vendor, Supplier, Vendor name, Supplier name, Source, Vendor/Source, Source/Vendor, Store, Seller,
    Vendor/Supplier, Supplier/Vendor, Retailer, Distributor, Where to buy, Purchased from, Bought from, Buy from,
    Manufacturer, Brand
  `),
  subsystem: list(`
    Subsystem, System, Subsystem name, Major system, Major system names here, Mechanism, Subassembly, Assembly,
    Assembly name, Module, Section, Group
  `),
  classification: list(`
    Classification, Make/Buy, Make or buy, Buy/Make, Buy or make, COTS/Custom, Custom/COTS, COTS or custom,
    Manufacture type, Manufacturing type, Procurement, Procurement type, Sourcing, BOM structure, Part type,
    M/B, Type, Category
  `),
  length: list('Length, Cut length, Length in, Length inches, Length mm'),
} satisfies Partial<Record<BomField, string[]>>;

/** Make-or-buy columns that hold yes or no, by what a yes means. */
export const YES_MEANS = {
  make: list(
    'Custom, Custom part, Is custom, Make, Made in house, In house, Manufactured, Fabricated, Printed, 3D printed',
  ),
  buy: list('COTS, Is COTS, COTS part, Buy, Purchase, Purchased part, Off the shelf'),
};

export const ITEM_NUMBER = list('Item, Item no, Item number, Item #');
export const LEVEL = list('Level, BOM level, Lvl, Indent, Indent level, Depth, Hierarchy');

/** A column of these may look like a tree by chance: priorities of 1, 2, 2, 1, or prices of 1 and 1.1. */
export const NEVER_A_TREE =
  /prio|rank|rev|version|price|cost|\$|total|weight|mass|length|width|height|thick|size|qty|quantity|count|pack|stock|spare|week|day|hour|time|phase|stage|step|batch|box|bin|page|sheet|status|team/i;

export const QUANTITY =
  /(?<![a-z])(qty|qnty|qtty|quant|quantity|quantities)(?![a-z])|^(count|part count|instances|pcs|pieces|(#|no\.?|number|amount|total)? ?(need(ed)?|required|req'?d|used|per robot)|(#|no\.?|number) of (parts|pieces))\W*(\(.*\))?$/i;
/** Counts of something else. */
export const NOT_THE_QUANTITY =
  /pack|pkg|bag|box|^unit|^base|stock|hand|have|inventory|avail|ordered|received|made|done|complete|finish|remain|left|spare|extra|\bmin|price|cost/i;
/** Taken for the quantity only where there is nothing better. */
export const LAST_RESORT_QUANTITY =
  /^(amount|amt|units)\W*$|(qty|quantity).*(order|buy|purchase)|(order|buy|purchase).*(qty|quantity)/i;
/** Already multiplied through the assemblies. */
export const WHOLE_ROBOT_QUANTITY = /total|extended|overall|robot/i;

export const MULTIPLIER =
  /^(?!.*(price|cost)).*\bmult(iplier|iply)?\b|^times\b|^((#|no\.?|number) of )?((sub-?)?assemblies|modules|sets|copies)( per robot)?$|^((sub-?)?assembly|assy|module) (qty|quantity|count|per robot)/i;

/** Each is also known with a number after it, and then brings the other numbers with it. */
export const STEPS = list(`
  Process, Step, Operation, Op, Processes, Steps, Operations, Manufacturing process, Manufacturing method,
  Mfg process, Fabrication method, Machining process
`);
export const BEFORE_STEPS = list('Pre-process');
export const AFTER_STEPS = list('Post-process, Post-processing');

/** The export's columns for a part's other subsystems. */
export const ALSO_IN = 'Also in';

/** Any word that heads a column, so that a second table is known by its header. */
export const isCommonHeading = anyHeadingOf([
  ...Object.values(HEADINGS).flat(),
  ...ITEM_NUMBER,
  ...list(`
    Qty, Quantity, Count, Amount, Price, Unit price, Cost, Unit cost, Total, Link, URL, Notes, Comments, Shop,
    What, Where, Who, Date, Status, Tool, Tools, Size, Weight, Revision, Rev, Author
  `),
]);

export const REMARKS = list('Notes, Note, Remarks, Remark, Comments, Comment');
