import materialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

import poppinsBold from '../../assets/fonts/Poppins-Bold.ttf';
import poppinsMedium from '../../assets/fonts/Poppins-Medium.ttf';
import poppinsRegular from '../../assets/fonts/Poppins-Regular.ttf';
import poppinsSemiBold from '../../assets/fonts/Poppins-SemiBold.ttf';

/** The font families that the native projects embed. */
export const FONTS = {
  MaterialDesignIcons: materialDesignIcons,
  'Poppins-Regular': poppinsRegular,
  'Poppins-Medium': poppinsMedium,
  'Poppins-SemiBold': poppinsSemiBold,
  'Poppins-Bold': poppinsBold,
};
