import type {FieldInput} from '../backend/templates';

export const SCORING_POSITIONS = ['Close', 'Mid-field', 'Far', 'Feeder'];

/** A template with every field type. */
export const SEED_FIELDS: FieldInput[] = [
  {
    id: 'autoPoints',
    label: 'Auto points',
    type: 'counter',
    required: true,
    min: 0,
    max: 50,
  },
  {id: 'canClimb', label: 'Can climb', type: 'boolean', required: true},
  {
    id: 'drivetrain',
    label: 'Drivetrain',
    type: 'single',
    options: ['Swerve', 'Tank', 'Other'],
  },
  {
    id: 'scoresFrom',
    label: 'Scores from',
    type: 'multi',
    options: SCORING_POSITIONS,
  },
  {id: 'driverSkill', label: 'Driver skill', type: 'rating'},
  {
    id: 'teleopCycles',
    label: 'Teleop cycles',
    type: 'counter',
    min: 0,
    max: 30,
  },
  {id: 'bestAt', label: 'Best at', type: 'shortText'},
  {id: 'notes', label: 'Notes', type: 'longText'},
];
