import {useRef} from 'react';
import {StyleSheet, type TextInput} from 'react-native';

import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {Panel} from '../../components/Panel';
import {ScreenScroll} from '../../components/ScreenScroll';
import {TextField} from '../../components/TextField';
import {
  DRIVETRAIN_MAX_LENGTH,
  ROBOT_NOTES_MAX_LENGTH,
} from '../../domain/robotProfile';
import {useAppSelector} from '../../hooks/storeHooks';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {selectTeam} from '../../store/directory/directory.selectors';
import type {ScreenProps} from '../../types/navigation';
import {formatTeamTitle} from '../../utils/text';
import {DiscardChangesGuard} from '../shared/DiscardChangesGuard';
import {ConflictingNotes} from '../shared/robot/ConflictingNotes';
import {SignedInLayout} from '../shared/SignedInLayout';
import {useRobotForm} from './useRobotForm';

export const RobotEditorScreen = ({route}: ScreenProps<'RobotEditor'>) => {
  const {season, teamNumber} = route.params;
  const team = useAppSelector(state => selectTeam(state, teamNumber));
  const {form, conflictingNotes, isFinished} = useRobotForm(season, teamNumber);
  const save = useAsyncAction(form.submitForm);
  const notesRef = useRef<TextInput>(null);
  const setNotes = form.handleChange('notes');
  const isSaveBlocked = form.submitCount > 0 && !form.isValid;

  const renderAppendButton = (notes: string) => {
    const isAppended = form.values.notes.includes(notes);
    return (
      <Button
        label={isAppended ? 'In the notes' : 'Add to notes'}
        icon={isAppended ? 'check' : 'plus'}
        variant="tonal"
        disabled={isAppended}
        onPress={() => setNotes(`${form.values.notes}\n\n${notes}`.trim())}
      />
    );
  };

  return (
    <SignedInLayout title={`${season} robot`} subtitle={formatTeamTitle(team)}>
      <ScreenScroll>
        <Panel>
          <ConflictingNotes
            conflictingNotes={conflictingNotes}
            message="Saving removes these, so add what's worth keeping."
            renderAction={renderAppendButton}
          />
          <TextField
            label="Drivetrain"
            placeholder="Swerve, tank…"
            characterLimit={DRIVETRAIN_MAX_LENGTH}
            value={form.values.drivetrain}
            onChangeText={form.handleChange('drivetrain')}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => notesRef.current?.focus()}
          />
          <TextField
            ref={notesRef}
            multiline
            label="Notes"
            placeholder="Intake, scoring, climb, weak spots…"
            characterLimit={ROBOT_NOTES_MAX_LENGTH}
            value={form.values.notes}
            onChangeText={setNotes}
            style={styles.notes}
          />
        </Panel>
      </ScreenScroll>
      <BottomBar
        error={
          isSaveBlocked
            ? "Shorten the text that's over its limit."
            : save.errorMessage
        }>
        <Button
          label="Save"
          isLoading={save.isRunning || isFinished}
          onPress={save.run}
        />
      </BottomBar>
      <DiscardChangesGuard
        hasChanges={form.dirty}
        isFinished={isFinished}
        message="Your changes to this robot haven't been saved."
      />
    </SignedInLayout>
  );
};

const styles = StyleSheet.create({
  notes: {minHeight: 200},
});
