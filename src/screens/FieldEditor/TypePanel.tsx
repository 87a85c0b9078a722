import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {ChoiceChip} from '../../components/ChoiceChip';
import {FieldLabel} from '../../components/FieldLabel';
import {IconCircle} from '../../components/IconCircle';
import {Panel} from '../../components/Panel';
import {StatusChip} from '../../components/StatusChip';
import {FIELD_TYPES, type FieldType} from '../../domain/fieldTemplate';
import {spacing} from '../../theme/metrics';
import {TYPE_DESCRIPTIONS} from '../FieldBuilder/fieldDescriptions';

// Fits the longest name. The chips form equal columns, as many as there is room for.
const CHIP_MIN_WIDTH = 148;

interface Props {
  value: FieldType;
  isFixed: boolean;
  onChange: (type: FieldType) => void;
}

export const TypePanel = ({value, isFixed, onChange}: Props) => {
  const {name, icon, explanation} = TYPE_DESCRIPTIONS[value];
  const {fontScale} = useWindowDimensions();
  return (
    <Panel>
      <FieldLabel
        label="Type"
        hint={isFixed ? undefined : 'Fixed once published'}
        action={
          isFixed && (
            <StatusChip label="Fixed" icon="lock-outline" tone="neutral" />
          )
        }
      />
      {!isFixed && (
        <View role="radiogroup" aria-label="Type" style={styles.choices}>
          {FIELD_TYPES.map(type => (
            <ChoiceChip
              key={type}
              role="radio"
              label={TYPE_DESCRIPTIONS[type].name}
              isSelected={type === value}
              onPress={() => onChange(type)}
              style={[styles.choice, {flexBasis: CHIP_MIN_WIDTH * fontScale}]}
            />
          ))}
        </View>
      )}
      <View style={styles.description}>
        <IconCircle icon={icon} />
        <View style={styles.texts}>
          {isFixed && <AppText variant="bodyMedium">{name}</AppText>}
          <AppText variant="secondary">
            {isFixed
              ? 'For another type, archive this field and add a new one.'
              : explanation}
          </AppText>
        </View>
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  choices: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  choice: {flexGrow: 1},
  description: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
