import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {TOUCH_TARGET_SIZE} from '../../theme/metrics';
import {openLink} from './openLink';

export const DirectoryCredit = () => (
  <Touchable
    role="link"
    onPress={() => openLink('https://www.thebluealliance.com')}
    style={styles.link}>
    <AppText variant="secondary" align="center" style={styles.text}>
      Powered by The Blue Alliance
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  link: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
  },
  text: {textDecorationLine: 'underline'},
});
