import {useFormik} from 'formik';
import {useState} from 'react';

import {showToast} from '../../components/ToastHost';
import {robotProfileEditSchema} from '../../domain/robotProfile';
import {useAppStore} from '../../hooks/storeHooks';
import {useServices} from '../../hooks/useServices';
import {
  selectRobotProfile,
  selectRobotProfileId,
} from '../../store/robotProfiles/robotProfiles.selectors';
import {saveRobotProfile} from '../../store/robotProfiles/robotProfiles.thunks';

const detailsSchema = robotProfileEditSchema.pick(['drivetrain', 'notes']);

export const useRobotForm = (season: number, teamNumber: number) => {
  const store = useAppStore();
  const {haptics} = useServices();
  // Read once: an edit that arrives later is one that the user has not seen, and
  // its notes must survive this save as conflicting notes.
  const [displayedProfile] = useState(() => {
    const state = store.getState();
    return selectRobotProfile(
      state,
      selectRobotProfileId(state, season, teamNumber),
    );
  });
  const {
    drivetrain = '',
    notes = '',
    conflictingNotes = [],
  } = displayedProfile ?? {};
  const [isFinished, setFinished] = useState(false);

  const form = useFormik({
    initialValues: {drivetrain, notes},
    // Formik validates an empty string as undefined.
    validationSchema: detailsSchema.partial(),
    onSubmit: async values => {
      const details = detailsSchema.cast(values);
      const hasChanges =
        details.drivetrain !== drivetrain || details.notes !== notes;
      // Saving an unchanged profile could only overwrite a teammate's edit.
      if (hasChanges || conflictingNotes.length > 0) {
        await store.dispatch(
          saveRobotProfile({...details, season, teamNumber}, displayedProfile),
        );
        haptics.playSuccess();
        showToast('success', 'Robot saved');
      }
      setFinished(true);
    },
  });

  return {form, conflictingNotes, isFinished};
};
