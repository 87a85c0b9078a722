import {EMULATOR_ENVIRONMENT} from '../environment';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
