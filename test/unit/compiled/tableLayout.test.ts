import {createTableLayout} from '../../../src/screens/Compiled/tableLayout';
import {typography} from '../../../src/theme/fonts';
import {createField} from '../../fakes/records';

const NARROW_VIEWPORT_WIDTH = 296;

describe.each([1, 1.3, 2])('at font scale %d', fontScale => {
  const layout = createTableLayout(
    [createField({label: 'W'.repeat(60)})],
    NARROW_VIEWPORT_WIDTH,
    fontScale,
  );

  it('fits both lines of a cell in the row', () => {
    const textHeight =
      typography.label.lineHeight + typography.caption.lineHeight;

    expect(layout.rowHeight).toBeGreaterThan(textHeight * fontScale);
  });

  it('fits the widest column beside the team column', () => {
    expect(
      layout.teamColumnWidth + layout.columns[1].width,
    ).toBeLessThanOrEqual(NARROW_VIEWPORT_WIDTH);
  });
});

it('stretches a few columns to fill the viewport', () => {
  expect(createTableLayout([createField()], 600, 1).contentWidth).toBe(600);
});
