import type {QualityCheck} from '../../domain/routes/records';
import {saveRoute, saveWorkshop} from '../scenarios/routes';
import type {Demo} from './timeline';

const PAD_CHECKS: QualityCheck[] = [
  {id: 'thickness', name: 'Thickness', kind: 'measure', min: '17.2', max: '17.8', unitLabel: 'mm'},
  {id: 'flatness', name: 'Flatness', kind: 'measure', min: null, max: '0.15', unitLabel: 'mm'},
  {id: 'marking', name: 'Marking legible', kind: 'yesNo', min: null, max: null, unitLabel: ''},
];

export async function createRoutes({company, productIds: ids}: Demo): Promise<void> {
  await saveWorkshop(company, {
    workCenters: [
      {id: 'press', name: 'Hot press', minutesPerDay: 480},
      {id: 'oven', name: 'Curing oven', minutesPerDay: 600},
      {id: 'welding', name: 'Welding cell', minutesPerDay: 420},
      {id: 'finishing', name: 'Finishing line', minutesPerDay: 960},
    ],
    defectReasons: [
      'Out of flat',
      'Edge crack',
      'Loose rivet',
      'Weld porosity',
      'Paint run',
      'Wrong marking',
    ],
  });
  await saveRoute(company, ids['PL-1210'], {
    steps: [{name: 'Moulding', workCenterId: 'press', minutesPerUnit: '0.2', laborRate: '0.60'}],
    bom: [
      {productId: ids['SP-1210'], quantityPerUnit: 1},
      {productId: ids['FM-0100'], quantityPerUnit: 150},
    ],
  });
  await saveRoute(company, ids['BP-1210'], {
    steps: [
      {
        name: 'Pressing',
        workCenterId: 'press',
        minutesPerUnit: '1.5',
        laborRate: '1.00',
        instructions: 'Press at 155 °C. Vent three times in the first minute.',
      },
      {name: 'Curing', workCenterId: 'oven', minutesPerUnit: '1', laborRate: '2.00'},
      {
        name: 'Finishing',
        workCenterId: 'finishing',
        minutesPerUnit: '2',
        laborRate: '3.00',
        aql: '2.5',
        checks: PAD_CHECKS,
        instructions: 'Grind, slot and chamfer, then fit the shims.',
      },
    ],
    bom: [
      {productId: ids['PL-1210'], quantityPerUnit: 4},
      {productId: ids['SH-1210'], quantityPerUnit: 4, stepIndex: 2},
    ],
  });
  await saveRoute(company, ids['BS-2305'], {
    steps: [
      {name: 'Welding', workCenterId: 'welding', minutesPerUnit: '0.6', laborRate: '1.40'},
      {name: 'Riveting', workCenterId: 'finishing', minutesPerUnit: '1.2', laborRate: '2.00'},
    ],
    bom: [
      {productId: ids['SW-2305'], quantityPerUnit: 4},
      {productId: ids['LN-2305'], quantityPerUnit: 4, stepIndex: 1},
      {productId: ids['RV-0408'], quantityPerUnit: 32, stepIndex: 1},
    ],
  });
  await saveRoute(company, ids['SL-4820'], {
    steps: [
      {name: 'Welding', workCenterId: 'welding', minutesPerUnit: '1.8', laborRate: '1.20'},
      {name: 'Painting', workCenterId: 'finishing', minutesPerUnit: '0.5', laborRate: '0.70'},
    ],
    bom: [
      {productId: ids['RD-4820'], quantityPerUnit: 1},
      {productId: ids['BT-4820'], quantityPerUnit: 2},
    ],
  });
  await saveRoute(company, ids['CF-8713'], {
    steps: [
      {
        name: 'Pleating',
        workCenterId: 'finishing',
        minutesPerUnit: '0.3',
        laborRate: '0.50',
        needsInspection: false,
      },
      {name: 'Edge bonding', workCenterId: 'oven', minutesPerUnit: '0.4', laborRate: '0.70'},
    ],
    bom: [{productId: ids['MD-8713'], quantityPerUnit: 1600}],
  });
}
