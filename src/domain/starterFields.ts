import {v4 as generateUuid} from 'uuid';

import {FIELD_DEFAULTS, type FieldDef} from './fieldTemplate';

type StarterField = Pick<FieldDef, 'label' | 'type'> & Partial<FieldDef>;

// No field names a game piece, so the set suits every season.
const STARTER_FIELDS: StarterField[] = [
  {
    label: 'Drivetrain',
    type: 'single',
    options: ['Swerve', 'Tank', 'Mecanum', 'Other'],
    required: true,
  },
  {label: 'Weight (lb)', type: 'counter', min: 0, max: 200},
  {label: 'Auto points', type: 'counter', min: 0, max: 100},
  {
    label: 'Auto starts from',
    type: 'multi',
    options: ['Left', 'Centre', 'Right'],
  },
  {label: 'Picks up from', type: 'multi', options: ['Floor', 'Human player']},
  {label: 'Cycles per match', type: 'counter', min: 0, max: 50},
  {label: 'Can climb', type: 'boolean'},
  {label: 'Plays defence', type: 'boolean'},
  {label: 'Build quality', type: 'rating'},
  {label: 'Best at', type: 'shortText'},
  {label: 'Notes', type: 'longText'},
];

export const STARTER_FIELD_COUNT = STARTER_FIELDS.length;

export const createStarterFields = (): FieldDef[] =>
  STARTER_FIELDS.map(({options = [], ...field}, order) => ({
    ...FIELD_DEFAULTS,
    id: generateUuid(),
    options,
    optionIds: options.map(() => generateUuid()),
    order,
    ...field,
  }));
