import {
  bearing,
  bearingPlate,
  block,
  bracket,
  curvedPlate,
  enclosure,
  gear,
  gusset,
  hexShaft,
  hook,
  motor,
  nut,
  panel,
  pulley,
  roller,
  screw,
  spacer,
  trussPlate,
  tube,
  wheel,
} from '../media/shapes';
import type { Colour } from '../media/thumbnail';
import { bought, HARDWARE, made, type SampleSubsystem } from './part';
import { ALUMINUM } from './team';

const CHARCOAL: Colour = [112, 118, 132];
const GREEN: Colour = [96, 190, 120];
const BLUE: Colour = [92, 148, 226];

const URGENT = { priority: 1 };
const HIGH = { priority: 2 };
const BLOCKED = { blocked: true };

/** SKUs are from the starter catalog, so that those parts link themselves. */
export const SUBSYSTEMS: SampleSubsystem[] = [
  {
    name: 'Drivetrain',
    code: 'DRV',
    designer: 'priya',
    plannedIn: 0,
    parts: [
      made('Belly pan', 1, 'coated', trussPlate(26, 26, 3, 3), ['maya'], 3),
      made('Frame rail', 4, 'tube', tube(2, 26), ['leo'], 3),
      made('Cross member', 2, 'tube', tube(1, 24), ['jonas'], 3),
      made('Corner gusset', 8, 'plate', gusset(4), ['sofia'], 3),
      made('Bumper mount', 8, 'milled', bracket(2, 1.5), ['leo'], 2, HIGH),
      made('Battery tray', 1, 'clear', panel(7.5, 4), ['maya'], 2),
      made('Electronics board', 1, 'clear', panel(14, 10), ['sofia'], 2),
      made('Radio mount', 1, 'printed', bracket(3, 2.5), ['priya'], 1, { priority: 4 }),
      bought('Kraken X60', 8, ['WCP', 'WCP-0940'], motor(2.4, 2.9), 10, { colour: CHARCOAL }),
      bought('Swerve module', 4, ['SDS'], wheel(4), 4, { colour: CHARCOAL }),
      bought('Pigeon 2.0 gyro', 1, ['WCP', 'WCP-1521'], enclosure(3, 2), 1, { colour: CHARCOAL }),
      bought('#10-32 x 1/2 cap screw', 120, ['WCP', 'WCP-0266'], screw(0.5), 79, HARDWARE),
      bought('#10-32 lock nut', 120, ['WCP', 'WCP-0326'], nut(), 200, HARDWARE),
    ],
  },
  {
    name: 'Intake',
    code: 'INT',
    designer: 'jonas',
    plannedIn: 0,
    parts: [
      made('Intake side plate', 2, 'plate', bearingPlate(9, 3.5, 3), ['maya'], 1, URGENT),
      made('Pivot arm', 2, 'coated', trussPlate(11, 3.5, 4), ['maya'], 2, HIGH),
      made('Roller shaft', 3, 'shaft', hexShaft(22), ['leo'], 1, URGENT),
      made('Roller tube', 2, 'turned', roller(2, 20), ['leo'], 2),
      made('Pivot block', 2, 'milled', block(2.5, 2), ['jonas', 'jonas', 'maya'], 1),
      made('Roller spacer', 12, 'turned', spacer(0.75, 1), ['sofia'], 2),
      made('Roller pulley, 24 teeth', 4, 'printed', pulley(24), ['priya'], 2),
      made('Funnel wall', 2, 'clear', gusset(8), ['maya'], 0, BLOCKED),
      made('Crash bar', 1, 'tube', tube(1, 23), ['jonas'], 3),
      bought('3 in flex wheel', 10, ['WCP', 'WCP-1299'], wheel(3), 4, { colour: GREEN }),
      bought('Kraken X44', 2, ['WCP', 'WCP-0941'], motor(1.8, 2.9), 2, { colour: CHARCOAL }),
      bought('1/2 hex flanged bearing', 26, ['WCP', 'WCP-0783'], bearing(), 30),
    ],
  },
  {
    name: 'Elevator',
    code: 'ELV',
    designer: 'sofia',
    plannedIn: 0,
    parts: [
      made('Outer upright', 2, 'tube', tube(2, 38), ['jonas'], 3),
      made('Inner upright', 2, 'tube', tube(1, 35), ['leo'], 1, HIGH),
      made('Top gusset', 4, 'coated', gusset(5), ['maya'], 3),
      made('Carriage plate', 2, 'plate', trussPlate(10, 8, 2, 2), ['maya', 'maya', 'leo'], 1),
      made('Gearbox plate', 2, 'plate', bearingPlate(6, 4, 2), ['priya'], 3),
      made('Sprocket shaft', 2, 'shaft', hexShaft(14), ['leo'], 3),
      made('Chain anchor', 2, 'milled', block(3, 1.5), ['leo'], 1, BLOCKED),
      made('Hard stop', 4, 'printed', bracket(1.5, 1), ['priya'], 2),
      made('Cable guide', 3, 'printed', curvedPlate(2, 0.5)),
      bought('60 tooth gear', 2, ['WCP', 'WCP-0121'], gear(60), 2, { colour: ALUMINUM }),
      bought('18 tooth sprocket', 4, ['WCP', 'WCP-0754'], gear(18), 1),
      bought('Bearing block', 8, ['WCP', 'WCP-0199'], block(2, 2), 8, { colour: ALUMINUM }),
    ],
  },
  {
    name: 'Shooter',
    code: 'SHT',
    designer: 'priya',
    plannedIn: 0,
    parts: [
      made('Shooter side plate', 2, 'coated', bearingPlate(10, 6, 2), ['sofia'], 2, HIGH),
      made('Hood rib', 3, 'plate', curvedPlate(6, 0.3), ['maya'], 0),
      made('Hood skin', 1, 'clear', panel(12, 9, 0.063), ['sofia'], 0),
      made('Flywheel shaft', 1, 'shaft', hexShaft(13), ['leo', 'leo', 'maya'], 1),
      made('Flywheel mass', 2, 'turned', spacer(4, 0.75), ['jonas'], 2, {
        material: 'Brass',
        colour: [222, 184, 92],
      }),
      made('Hood gear, 72 teeth', 1, 'plate', gear(72), ['maya'], 0),
      made('Standoff', 6, 'turned', roller(0.5, 11), ['leo'], 0),
      made('Camera mount', 1, 'printed', bracket(2.5, 3), ['priya'], 1),
      made('Feeder guide', 2, 'clear', curvedPlate(5, 0.25), ['jonas'], 2),
      bought('4 in compliant wheel', 4, ['AndyMark', 'am-3480_blue'], wheel(4), 6, { colour: BLUE }),
      bought('30 tooth pulley', 2, ['WCP', 'WCP-0565'], pulley(30), 0, { colour: ALUMINUM }),
      bought('Limelight 4', 1, ['WCP', 'WCP-1849'], enclosure(3.2, 1.9), 0, { colour: GREEN }),
    ],
  },
  {
    name: 'Climber',
    code: 'CLM',
    designer: 'jonas',
    plannedIn: 7,
    parts: [
      made('Climber hook', 2, 'coated', hook(4), ['sofia', 'leo'], 0, HIGH),
      made('Climber arm', 2, 'tube', tube(1, 21), ['jonas'], 1),
      made('Winch plate', 2, 'plate', bearingPlate(5, 4, 1), ['sofia'], 1),
      made('Winch drum', 1, 'turned', spacer(1.5, 3), ['priya'], 0),
      made('Winch shaft', 1, 'shaft', hexShaft(6)),
      made('Ratchet wheel', 1, 'plate', gear(36)),
      made('Ratchet pawl', 1, 'milled', block(2.5, 1.2), [], 0, { steps: [] }),
      made('Rope guard', 1, 'printed', curvedPlate(1.5, 0.6), [], 0, { steps: [] }),
      bought('NEO 2.0 motor', 1, ['REV', 'REV-21-1653'], motor(2.4, 2), 1, { colour: CHARCOAL }),
      bought('Winch rope, 20 ft', 1, ['Hardware store'], spacer(3, 1.5), 0, { colour: BLUE }),
      bought('#10-32 x 1 cap screw', 24, ['WCP', 'WCP-0267'], screw(1), 50, HARDWARE),
    ],
  },
];
