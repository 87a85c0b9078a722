import type {ReactNode} from 'react';

import {Band} from '../../components/Band';
import {ScreenScroll} from '../../components/ScreenScroll';

interface Props {
  eventKey: string;
  viewSwitch: ReactNode;
}

export const CompiledView = ({viewSwitch}: Props) => (
  <ScreenScroll band={<Band />}>{viewSwitch}</ScreenScroll>
);
