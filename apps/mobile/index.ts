import { start } from './src/start';
import { getApiUrl } from './src/data/api-url';

start({ apiUrl: getApiUrl() });
