const words = (list: string): string[] => list.trim().split(/\s+/);

/** A cell made of these alone says that the team makes the part: "Make", "3D printed", "CNC router". */
export const MADE = words(`
  make made custom house inhouse self diy factory manufacture manufactured fabricate fabricated fab team us
  machine machined machining print printed printer printing 3dp 3dprint fdm sla laser lasercut cut cutter
  waterjet jet plasma cnc router routed lathe turn turned mill milled milling saw bandsaw weld welded
  bend bent bending sheet sheetmetal scrap outsourced
`);
export const MADE_FILLERS = words(`
  3d in by on from our the and or part parts shop water band manual hand school sponsor
  pla petg abs asa tpu nylon onyx resin acrylic plywood wood metal aluminum aluminium steel polycarbonate
`);

/** A cell with one of these says that the part is bought, but not as what. */
export const BOUGHT = words('buy bought purchase purchased order ordered vendor shelf ots kop');

/** A name that ends in one of these, or in its plural, is hardware. */
export const FASTENERS = words(`
  screw bolt nut washer rivet fastener setscrew capscrew locknut nylock nyloc wingnut rivnut shcs bhcs fhcs
`);

/** A name that ends in one of these, or in its plural, is COTS. */
export const STOCK_PARTS = words(`
  belt chain bearing motor gearmotor servo battery breaker solenoid compressor
  kraken falcon neo roborio limelight
`);

/** Words that can end a name without making it another thing: "Bearing flanged", "Nut M5 steel". */
export const QUALIFIERS = words(`
  mm cm in inch ft id od wd long wide width length pitch thick dia size bore tooth teeth link links
  left right front rear back upper lower top bottom small large short mirror mirrored copy
  steel stainless ss aluminum aluminium alloy brass nylon zinc plated black oxide grade class
  hex socket button flat pan head countersunk phillips torx thin thread threaded unc unf metric iso din
  flanged sealed shielded ball thrust needle radial htd gt timing double sided brushless brushed dc
  lock locking self tapping pop blind split type deep groove zz rs closed open loop vortex
  step stp sldprt ipt default pack pk ai am
`);

/** With one of these in its name or material, a "washer" or a "bearing" is the team's own. */
export const OWN_MAKE = words('custom printed pla petg');
