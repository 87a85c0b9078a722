import {Children, isValidElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {PanelSegment} from './PanelSegment';

interface Props {
  title?: string;
  action?: ReactNode;
  children: ReactNode;
}

/** A panel of a few divided rows. A long list uses `ScreenList` and `PanelSegment`. */
export const ListPanel = ({title, action, children}: Props) => {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <PanelSegment
          key={row.key}
          title={title}
          action={action}
          isFirst={index === 0}
          isLast={index === rows.length - 1}>
          {row}
        </PanelSegment>
      ))}
    </View>
  );
};
