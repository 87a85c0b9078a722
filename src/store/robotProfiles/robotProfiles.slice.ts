import type {RobotProfile} from '../../domain/robotProfile';
import {createRecordCache} from '../recordCollection';

export const robotProfileCache = createRecordCache<RobotProfile>(
  'robotProfiles',
  {partitionCount: 8},
);
