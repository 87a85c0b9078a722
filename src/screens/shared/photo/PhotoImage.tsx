import {Image, type ImageProps} from 'expo-image';

interface Props extends Omit<ImageProps, 'source' | 'cachePolicy'> {
  uri: string;
}

/** Shows a local file. A copy in the default disk cache would outlast sign-out. */
export const PhotoImage = ({uri, ...imageProps}: Props) => (
  <Image {...imageProps} source={{uri}} cachePolicy="memory" />
);
