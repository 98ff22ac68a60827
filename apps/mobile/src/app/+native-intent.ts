export { redirectSystemPath } from '../features/imports/redirect-system-path';
