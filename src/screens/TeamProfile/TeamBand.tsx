import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Band} from '../../components/Band';
import type {IconName} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import type {DirectoryTeam, SocialLinkKind} from '../../domain/directory';
import {spacing} from '../../theme/metrics';
import {usePalette} from '../../theme/PaletteProvider';
import {formatLocation} from '../../utils/text';
import {isWebUrl, openLink} from '../shared/openLink';

const LINK_BUTTONS: Record<SocialLinkKind, {icon: IconName; label: string}> = {
  website: {icon: 'web', label: 'Website'},
  youtube: {icon: 'youtube', label: 'YouTube'},
  instagram: {icon: 'instagram', label: 'Instagram'},
  x: {icon: 'twitter', label: 'X'},
  facebook: {icon: 'facebook', label: 'Facebook'},
  github: {icon: 'github', label: 'GitHub'},
  other: {icon: 'link-variant', label: 'Other link'},
};

const LARGE_NAME_MAX_LENGTH = 28;

interface Props {
  team: DirectoryTeam;
}

export const TeamBand = ({team}: Props) => {
  const {onPrimary, bandControl} = usePalette();
  const location = formatLocation(team);
  const links = team.socialLinks.filter(link => isWebUrl(link.url));

  return (
    <Band>
      <AppText
        variant={team.name.length > LARGE_NAME_MAX_LENGTH ? 'title' : 'figure'}
        color={onPrimary}>
        {team.name}
      </AppText>
      {location ? <AppText color={onPrimary}>{location}</AppText> : null}
      {links.length > 0 && (
        <View style={styles.links}>
          {links.map(({kind, url}) => (
            <IconButton
              key={`${kind} ${url}`}
              role="link"
              {...LINK_BUTTONS[kind]}
              color={onPrimary}
              fill={bandControl}
              onPress={() => openLink(url)}
            />
          ))}
        </View>
      )}
    </Band>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
});
