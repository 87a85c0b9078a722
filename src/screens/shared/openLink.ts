import {Linking} from 'react-native';

import {showToast} from '../../components/ToastHost';

/** The directory's links are free text, so no other scheme may open. */
export const isWebUrl = (url: string) => /^https?:\/\//i.test(url);

export const openLink = (url: string) => {
  if (isWebUrl(url)) {
    Linking.openURL(url).catch(() =>
      showToast('error', "Couldn't open that link."),
    );
  }
};
