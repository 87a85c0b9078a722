import type {ComponentProps} from 'react';

import {AppText} from '../../components/AppText';
import {TABLE_MAX_FONT_SCALE} from './tableLayout';

/** Text that stays within the sizes of `createTableLayout`. */
export const TableText = (props: ComponentProps<typeof AppText>) => (
  <AppText
    numberOfLines={1}
    maxFontSizeMultiplier={TABLE_MAX_FONT_SCALE}
    {...props}
  />
);
