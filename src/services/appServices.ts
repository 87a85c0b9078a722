import type {DeviceServices} from './deviceServices';
import type {ServerServices} from './serverServices';

/** Everything outside the JavaScript process. An entry point passes it to `App`. */
export type AppServices = ServerServices & DeviceServices;
