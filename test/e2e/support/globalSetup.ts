import {ensureFictionalSeason} from '../../../dev/backend/directory';
import {DEFAULT_PORTS, PORT_OFFSET} from '../../../dev/ports';

/** The preview finds the emulators from its port, and the tests from PORT_OFFSET. */
const checkPortOffset = (previewUrl: string) => {
  const expectedOffset =
    Number(new URL(previewUrl).port) - DEFAULT_PORTS.preview;
  if (PORT_OFFSET !== expectedOffset) {
    throw new Error(
      `PREVIEW_URL=${previewUrl} needs PORT_OFFSET=${expectedOffset}, got ${PORT_OFFSET}`,
    );
  }
};

export default async function prepareBackend() {
  if (process.env.PREVIEW_URL) {
    checkPortOffset(process.env.PREVIEW_URL);
  }
  await ensureFictionalSeason();
}
