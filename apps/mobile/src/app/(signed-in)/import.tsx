export { ImportHubScreen as default } from '../../features/imports/import-hub-screen';
