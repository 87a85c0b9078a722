import {createFakeServer} from '../../fakes/fakeServer';
import {createField, SCOUT} from '../../fakes/records';
import {openTeamProfile, pressControl, startApp} from './renderApp';

export const FIELDS = [
  createField({id: 'points', label: 'Auto points', required: true, max: 50}),
  createField({id: 'climb', label: 'Can climb', type: 'boolean'}),
  createField({
    id: 'drive',
    label: 'Drivetrain',
    type: 'single',
    options: ['Swerve', 'Tank'],
  }),
  createField({
    id: 'zones',
    label: 'Scores from',
    type: 'multi',
    options: ['Close', 'Far'],
  }),
  createField({id: 'skill', label: 'Driver skill', type: 'rating'}),
  createField({id: 'best', label: 'Best at', type: 'shortText'}),
  createField({id: 'notes', label: 'Notes', type: 'longText'}),
];

/** Opens team 254's profile in a workspace that has published FIELDS. */
export const startAtTeamProfile = async ({
  account = SCOUT,
  cards = [],
} = {}) => {
  const server = createFakeServer();
  server.publishTemplate(FIELDS);
  server.cards.put(...cards);
  const app = await startApp({server, account});
  await openTeamProfile();
  return app;
};

export const startNewCard = async () => {
  const app = await startAtTeamProfile();
  await pressControl('New scout card');
  return app;
};

export const archiveField = (fieldId: string) =>
  FIELDS.map(field => ({...field, archived: field.id === fieldId}));
