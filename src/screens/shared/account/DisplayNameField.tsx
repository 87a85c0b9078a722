import type {ComponentProps} from 'react';

import {TextField} from '../../../components/TextField';
import {DISPLAY_NAME_MAX_LENGTH} from '../../../domain/account';

type Props = Omit<ComponentProps<typeof TextField>, 'label'>;

export const DisplayNameField = (fieldProps: Props) => (
  <TextField
    label="Your name"
    placeholder="Shown to teammates"
    characterLimit={DISPLAY_NAME_MAX_LENGTH}
    autoCapitalize="words"
    autoComplete="name"
    autoCorrect={false}
    {...fieldProps}
  />
);
