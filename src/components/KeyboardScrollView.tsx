import type {ComponentProps} from 'react';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {BOTTOM_BAR_HEIGHT, spacing} from '../theme/metrics';

// Leaves room for a message and a button between the input and the keyboard.
const FOCUSED_INPUT_CLEARANCE = BOTTOM_BAR_HEIGHT + 2 * spacing.xl;

/** A scroll view that keeps the focused input, and its own end, above the keyboard. */
export const KeyboardScrollView = (
  props: ComponentProps<typeof KeyboardAwareScrollView>,
) => (
  <KeyboardAwareScrollView
    {...props}
    bottomOffset={FOCUSED_INPUT_CLEARANCE}
    keyboardShouldPersistTaps="handled"
    // Without these two, the closing keyboard undoes a scroll to an invalid field.
    mode="layout"
    disableScrollOnKeyboardHide
  />
);
