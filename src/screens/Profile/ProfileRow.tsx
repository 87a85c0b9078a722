import {Icon, type IconName} from '../../components/Icon';
import {IconCircle} from '../../components/IconCircle';
import {ListRow} from '../../components/ListRow';
import {colors} from '../../theme/colors';

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  onPress?: () => void;
}

export const ProfileRow = ({
  icon,
  isDestructive = false,
  ...rowProps
}: Props) => (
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
