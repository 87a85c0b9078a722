import {colors} from '../theme/colors';
import {Icon, type IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {ListRow} from './ListRow';

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  onPress?: () => void;
}

export const MenuRow = ({icon, isDestructive = false, ...rowProps}: Props) => (
  <ListRow
    {...rowProps}
    titleColor={isDestructive ? colors.error : undefined}
    subtitleLineCount={4}
    leading={
      <IconCircle icon={icon} tone={isDestructive ? 'error' : undefined} />
    }
    trailing={
      rowProps.onPress && <Icon name="chevron-right" color={colors.mutedIcon} />
    }
  />
);
