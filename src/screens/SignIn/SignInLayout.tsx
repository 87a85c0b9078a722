import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {BrandLayout} from '../../components/BrandLayout';
import {Panel} from '../../components/Panel';
import {spacing} from '../../theme/metrics';

interface Props {
  title: string;
  children: ReactNode;
}

export const SignInLayout = ({title, children}: Props) => (
  <BrandLayout>
    <Panel style={styles.panel}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {children}
    </Panel>
  </BrandLayout>
);

const styles = StyleSheet.create({
  // The corners repeat the shape of the logo.
  panel: {
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.xl + spacing.xs,
    borderRadius: 40,
    borderBottomRightRadius: spacing.sm,
  },
});
