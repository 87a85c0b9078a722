import {isSeeded, seedWorkspace} from '../../dev/seed/seedWorkspace';

export default async function prepareWorkspace() {
  if (!(await isSeeded())) {
    await seedWorkspace();
  }
}
