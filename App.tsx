import {Text} from 'react-native';

import type {AppServices} from './src/services/appServices';

interface Props {
  services: AppServices;
}

export const App = (_props: Props) => <Text>Pitcard</Text>;
